import { GUIDES, type GuideId } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Button, Column, Sheet, Text, type SheetController } from '../ui';
import { GUIDE_ICONS } from './guideIcons';

interface Props {
  controller: SheetController;
  guideId: GuideId;
  dogName: string;
}

export function GuideSheet({
  controller,
  guideId,
  dogName,
}: Props): ReactElement {
  const { title, summary, sections } = GUIDES[guideId](dogName);
  return (
    <Sheet
      controller={controller}
      icon={GUIDE_ICONS[guideId]}
      title={title}
      description={summary}
    >
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap="xs" style={styles.section}>
          <Text role="heading" variant="cardTitle">
            {heading}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
      <Button label="Got it" onPress={() => controller.close()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
