import type { ComponentProps, ReactElement } from 'react';
import { ChoiceCard } from './ChoiceCard';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Pill } from './Pill';
import { SelectionMark } from './SelectionMark';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  description: string;
  icon?: IconComponent;
  /** Shown beside `title`. */
  badge?: ComponentProps<typeof Pill>;
  isSelected: boolean;
  onPress(): void;
}

export function RadioCard({
  title,
  description,
  icon,
  badge,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <ChoiceCard
      role="radio"
      accessibilityLabel={[title, badge?.label, description]
        .filter(Boolean)
        .join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        {icon && <IconTile icon={icon} />}
        <Column isFlexible gap="xs">
          <Row isWrapping>
            <Text variant="cardTitle">{title}</Text>
            {badge && <Pill {...badge} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </ChoiceCard>
  );
}
