import { getCue, type Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { CUE_ICONS } from '../../components/Session/cueIcons';
import { ListGroup, ListRow } from '../../components/ui';

/** The runner finishes each cue before the next. An imported session has no count. */
function formatRepetitions(
  { completedCueCount, reps }: Session,
  cueIndex: number,
): string | undefined {
  if (completedCueCount === undefined) {
    return undefined;
  }
  const remainingCount = Math.max(0, completedCueCount - cueIndex * reps);
  return `${Math.min(reps, remainingCount)} of ${reps}`;
}

export function CueList({ session }: { session: Session }): ReactElement {
  return (
    <ListGroup title="Steps at this level">
      {CUE_ICONS.slice(0, session.predepartureLevel).map((icon, cueIndex) => (
        <ListRow
          key={cueIndex}
          icon={icon}
          title={getCue(cueIndex + 1).title}
          value={formatRepetitions(session, cueIndex)}
        />
      ))}
    </ListGroup>
  );
}
