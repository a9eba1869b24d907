import { OUTCOME_LABELS, OUTCOMES, type Outcome } from '@doorstep/core';
import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OUTCOME_FACES } from '../../components/Session/outcomeIcons';
import {
  ChoiceCard,
  Column,
  FieldError,
  IconTile,
  Row,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme';
import type { LogControl } from './logForm';

const OUTCOME_DESCRIPTIONS: Record<Outcome, string> = {
  calm: 'relaxed, resting, or just watching the door.',
  mild: 'a little worry, but able to settle again.',
  distressed: 'worry that kept building or wouldn’t stop.',
};

function UnmemoizedOutcomeField({
  control,
}: {
  control: LogControl;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'outcome' });
  const describedOutcomes = field.value ? [field.value] : OUTCOMES;
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label="Outcome" align="stretch" isWrapping>
        {OUTCOMES.map(outcome => (
          <ChoiceCard
            key={outcome}
            role="radio"
            accessibilityLabel={OUTCOME_LABELS[outcome]}
            isSelected={field.value === outcome}
            onPress={() => field.onChange(outcome)}
            style={styles.card}
          >
            <IconTile
              icon={OUTCOME_FACES[outcome]}
              tone={outcome}
              size={44}
              isRound
            />
            <Text variant="bodyBold">{OUTCOME_LABELS[outcome]}</Text>
          </ChoiceCard>
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
      <Column>
        {describedOutcomes.map(outcome => (
          <Text key={outcome} variant="caption" color="textSecondary">
            {OUTCOME_LABELS[outcome]}: {OUTCOME_DESCRIPTIONS[outcome]}
          </Text>
        ))}
      </Column>
    </Column>
  );
}

export const OutcomeField = memo(UnmemoizedOutcomeField);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
