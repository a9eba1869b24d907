import {
  buildVetSummary,
  formatVetSummary,
  type CoachQuestion,
  type DogProfile,
  type Session,
} from '@doorstep/core';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '../../components/Dog/DogAvatar';
import {
  Button,
  DiscardGuard,
  HeroCard,
  Row,
  Screen,
  ScreenHeader,
  Text,
  TextField,
} from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useShareText } from '../../hooks/audience/useShareText';
import { useCurrentDate } from '../../hooks/useClockValue';
import { spacing } from '../../theme';
import { SummarySection } from './SummarySection';

interface Props {
  /** Undefined during setup, when the dog is not stored yet. */
  dogId?: string;
  profile: DogProfile;
  sessions: readonly Session[];
  coachQuestions: readonly CoachQuestion[];
}

export function SummaryPreview({
  dogId,
  profile,
  sessions,
  coachQuestions,
}: Props): ReactElement {
  const currentDate = useCurrentDate();
  const shareText = useShareText();
  const [ownerComment, setOwnerComment] = useState('');
  const summary = useMemo(
    () =>
      buildVetSummary({
        profile,
        sessions,
        coachQuestions,
        currentDate,
        formatDate: date => formatDate(date, 'withYear'),
      }),
    [profile, sessions, coachQuestions, currentDate],
  );

  function shareSummary(): void {
    shareText({
      subject: summary.title,
      text: formatVetSummary(summary, ownerComment),
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Vet summary" />}
      footer={
        <Button label="Share summary" icon={Share} onPress={shareSummary} />
      }
      contentStyle={styles.content}
    >
      <HeroCard>
        <Row gap="md">
          <DogAvatar dogId={dogId} size={52} />
          <Text role="heading" variant="heading" color="onHero">
            {summary.title}
          </Text>
        </Row>
        <Text variant="caption" color="onHeroSecondary">
          {summary.subtitle}
        </Text>
      </HeroCard>
      <TextField
        label="Anything to add? (optional)"
        placeholder="Worries, medication, changes at home"
        value={ownerComment}
        onChangeText={setOwnerComment}
        multiline
      />
      {summary.sections.map(section => (
        <SummarySection key={section.heading} {...section} />
      ))}
      <DiscardGuard hasUnsavedChanges={ownerComment.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
