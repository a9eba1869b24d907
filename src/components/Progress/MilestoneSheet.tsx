import {
  formatDuration,
  MILESTONES,
  type Milestone,
  type MilestoneProgress,
} from '@doorstep/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import {
  Button,
  ListGroup,
  ListRow,
  Pill,
  Sheet,
  type SheetController,
} from '../ui';
import { getMilestoneIcon } from './milestoneIcons';

interface Props {
  controller: SheetController;
  dogName: string;
  milestones: MilestoneProgress;
}

function MilestoneRow({
  milestone,
  milestones: { reached, next },
}: {
  milestone: Milestone;
  milestones: MilestoneProgress;
}): ReactElement {
  const rowProps = {
    icon: getMilestoneIcon(milestone),
    title: formatDuration(milestone.durationSec),
    subtitle: `Time to ${milestone.label}`,
  };
  if (reached.includes(milestone)) {
    const pill = <Pill tone="calm" icon={Check} label="Done" />;
    return <ListRow {...rowProps} tone="calm" trailing={pill} />;
  }
  return milestone === next ? (
    <ListRow {...rowProps} trailing={<Pill label="Next" />} />
  ) : (
    <ListRow {...rowProps} tone="neutral" />
  );
}

export function MilestoneSheet({
  controller,
  dogName,
  milestones,
}: Props): ReactElement {
  return (
    <Sheet
      controller={controller}
      title="Milestones"
      description={`${dogName}’s best calm time, in everyday terms.`}
    >
      <ListGroup>
        {MILESTONES.map(milestone => (
          <MilestoneRow
            key={milestone.durationSec}
            milestone={milestone}
            milestones={milestones}
          />
        ))}
      </ListGroup>
      <Button
        label="Close"
        variant="secondary"
        onPress={() => controller.close()}
      />
    </Sheet>
  );
}
