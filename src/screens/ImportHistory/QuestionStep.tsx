import type { CsvQuestion } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ChoiceCard,
  Column,
  Row,
  ScreenIntro,
  SelectionMark,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme';
import { ImportLayout } from './ImportLayout';

interface Props {
  question: CsvQuestion;
  answer: string | undefined;
  isParsing: boolean;
  onAnswer(value: string): void;
  onContinue(): void;
}

export function QuestionStep({
  question: { message, choices },
  answer,
  isParsing,
  onAnswer,
  onContinue,
}: Props): ReactElement {
  return (
    <ImportLayout
      footer={
        <Button
          label="Continue"
          isLoading={isParsing}
          isDisabled={!choices.some(({ value }) => value === answer)}
          onPress={onContinue}
        />
      }
    >
      <ScreenIntro
        title={message}
        description="Your file could be read more than one way, and we’d rather ask than guess."
      />
      <Column gap="sm" role="radiogroup" aria-label={message}>
        {choices.map(({ value, label }) => (
          <ChoiceCard
            key={value}
            role="radio"
            accessibilityLabel={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          >
            <Row justify="space-between" style={styles.choice}>
              <Text variant="cardTitle">{label}</Text>
              <SelectionMark isSelected={value === answer} />
            </Row>
          </ChoiceCard>
        ))}
      </Column>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  choice: { padding: spacing.xs },
});
