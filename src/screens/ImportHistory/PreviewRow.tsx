import {
  formatDuration,
  OUTCOME_LABELS,
  SESSION_TYPE_LABELS,
  SIGN_LABELS,
  type LoggedSession,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { OUTCOME_MARKS } from '../../components/Session/outcomeIcons';
import { ListRow } from '../../components/ui';
import { formatDate } from '../../format/dates';

function formatTitle(session: LoggedSession): string {
  if (session.type === 'predeparture') {
    return `${SESSION_TYPE_LABELS.predeparture}, level ${session.predepartureLevel}`;
  }
  const duration = formatDuration(session.actualSec);
  return session.actualSec === session.plannedSec
    ? duration
    : `${duration} (target ${formatDuration(session.plannedSec)})`;
}

export function PreviewRow({
  session,
}: {
  session: LoggedSession;
}): ReactElement {
  const { date, outcome, signs, note } = session;
  const details = [
    formatDate(date, 'withYear'),
    OUTCOME_LABELS[outcome],
    ...signs.map(sign => SIGN_LABELS[sign]),
  ].join(' · ');
  return (
    <ListRow
      icon={OUTCOME_MARKS[outcome]}
      tone={outcome}
      title={formatTitle(session)}
      subtitle={note ? `${details}\n“${note}”` : details}
    />
  );
}
