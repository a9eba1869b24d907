import { getRunnerTips, type Dog, type SessionTarget } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useCurrentDate } from '../../hooks/useClockValue';
import { GUIDE_ICONS } from '../Coach/guideIcons';
import { ListGroup, ListRow } from '../ui';

interface Props {
  dog: Dog;
  target: SessionTarget;
}

export function RunnerAdvice({ dog, target }: Props): ReactElement | null {
  const tips = getRunnerTips(dog, target, useCurrentDate());
  if (tips.length === 0) {
    return null;
  }
  return (
    <ListGroup title={`Just for ${dog.name}`}>
      {tips.map(({ guideId, title, text }) => (
        <ListRow
          key={guideId}
          icon={GUIDE_ICONS[guideId]}
          title={title}
          subtitle={text}
        />
      ))}
    </ListGroup>
  );
}
