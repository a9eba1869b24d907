import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ListGroup, ListRow, useToast } from '../ui';

/** The helplines that `OWNER_CRISIS_TEXT` names. */
const HELPLINES = [
  { icon: Phone, title: 'Call 988', subtitle: 'US and Canada', url: 'tel:988' },
  {
    icon: Phone,
    title: 'Call Samaritans',
    subtitle: 'UK and Ireland',
    url: 'tel:116123',
  },
  {
    icon: Globe,
    title: 'Find a helpline',
    subtitle: 'Anywhere else',
    url: 'https://findahelpline.com',
  },
];

export function HelplineList(): ReactElement {
  const showToast = useToast();

  function openHelpline(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast('error', 'This device can’t open that. Please use any phone.'),
    );
  }

  return (
    <ListGroup>
      {HELPLINES.map(({ url, ...row }) => (
        <ListRow key={url} {...row} onPress={() => openHelpline(url)} />
      ))}
    </ListGroup>
  );
}
