import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useOptionalActiveDog } from '../../hooks/useActiveDog';
import { Column, IconTile, Row, Text } from '../ui';

export function BenefitList(): ReactElement {
  const dogName = useOptionalActiveDog()?.name ?? 'your dog';
  const benefits = [
    { icon: CalendarCheck, text: `A new plan every day, at ${dogName}’s pace` },
    { icon: Sparkles, text: 'A coach that knows every session' },
    { icon: Video, text: 'A spare phone as your dog camera' },
  ];
  return (
    <Column gap="sm">
      {benefits.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
