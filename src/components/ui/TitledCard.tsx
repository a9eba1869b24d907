import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { Tone } from '../../theme';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

interface Props extends ViewProps {
  title: string;
  icon?: IconComponent;
  tone?: Tone;
}

export function TitledCard({
  title,
  icon,
  tone,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <Card {...viewProps}>
      <Row gap="md">
        {icon && <IconTile icon={icon} tone={tone} />}
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
