import { GUIDES, selectTodayGuideId, type Dog } from '@doorstep/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { dismissGuide } from '../../store/guideActions';
import { spacing } from '../../theme';
import { GUIDE_ICONS } from '../Coach/guideIcons';
import { GuideSheet } from '../Coach/GuideSheet';
import { Button, Card, IconButton, IconTile, Row, Text, useSheet } from '../ui';

export function GuideCard({ dog }: { dog: Dog }): ReactElement | null {
  const { store } = useAccount();
  const sheet = useSheet();
  const guideId = selectTodayGuideId(dog, useCurrentDate());
  if (!guideId) {
    return null;
  }
  const { title, summary } = GUIDES[guideId](dog.name);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={GUIDE_ICONS[guideId]} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={X}
          color="textSecondary"
          accessibilityLabel="Hide this guide"
          onPress={() => dismissGuide(store, dog.id, guideId)}
          style={styles.dismissButton}
        />
      </Row>
      <Text color="textSecondary">{summary}</Text>
      <Button
        label="Read the guide"
        icon={BookOpen}
        variant="secondary"
        size="small"
        onPress={sheet.open}
        style={styles.readButton}
      />
      <GuideSheet controller={sheet} guideId={guideId} dogName={dog.name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  dismissButton: { margin: -spacing.sm },
  readButton: { marginTop: spacing.xs },
});
