import type { VetSummaryEntry, VetSummarySection } from '@doorstep/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OUTCOME_MARKS } from '../../components/Session/outcomeIcons';
import { IconTile, ListGroup, ListRow } from '../../components/ui';

function renderEntryIcon({
  isRedFlag,
  outcome,
}: VetSummaryEntry): ReactElement | undefined {
  if (isRedFlag) {
    return <IconTile icon={TriangleAlert} tone="distressed" />;
  }
  return outcome && <IconTile icon={OUTCOME_MARKS[outcome]} tone={outcome} />;
}

export function SummarySection({
  heading,
  entries,
}: VetSummarySection): ReactElement {
  return (
    <ListGroup title={heading}>
      {entries.map((entry, index) => (
        <ListRow
          key={index}
          leading={renderEntryIcon(entry)}
          title={entry.label}
          subtitle={entry.value}
        />
      ))}
    </ListGroup>
  );
}
