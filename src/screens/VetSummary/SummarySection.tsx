import type { VetSummaryEntry, VetSummarySection } from '@doorstep/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OUTCOME_MARKS } from '../../components/Session/outcomeIcons';
import { Card, Column, IconTile, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';

function SummaryEntry({
  label,
  value,
  isRedFlag,
  outcome,
}: VetSummaryEntry): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {isRedFlag && <IconTile icon={TriangleAlert} tone="distressed" />}
      {outcome && <IconTile icon={OUTCOME_MARKS[outcome]} tone={outcome} />}
      <Column isFlexible>
        <Text
          variant={isRedFlag ? 'bodyBold' : 'label'}
          color={isRedFlag ? 'distressed' : 'textSecondary'}
        >
          {label}
        </Text>
        <Text>{value}</Text>
      </Column>
    </Row>
  );
}

export function SummarySection({
  heading,
  entries,
}: VetSummarySection): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {heading}
      </Text>
      {entries.map((entry, index) => (
        <SummaryEntry key={index} {...entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
