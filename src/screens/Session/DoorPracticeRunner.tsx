import {
  formatTimer,
  getCue,
  getCurrentStep,
  getStepElapsedSec,
  getUpcomingExercise,
  MIN_PREDEPARTURE_LEVEL,
  type CueStep,
  type Session,
  type SessionRun,
} from '@doorstep/core';
import Check from 'lucide-react-native/icons/check';
import Sofa from 'lucide-react-native/icons/sofa';
import type { ReactElement } from 'react';
import { CUE_ICONS } from '../../components/Session/cueIcons';
import {
  Button,
  ListGroup,
  ListRow,
  Pill,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import { useClockValue } from '../../hooks/useClockValue';
import { CueCard } from './CueCard';
import type { RunnerProps } from './runnerProps';
import { useIsStepDue } from './useIsStepDue';

function RestCountdown({
  run,
  durationSec,
}: {
  run: SessionRun;
  durationSec: number;
}): ReactElement {
  const remainingSec = useClockValue(now =>
    Math.max(0, durationSec - getStepElapsedSec(run, now)),
  );
  return (
    <>
      {remainingSec > 0
        ? `Rest for ${formatTimer(remainingSec)}`
        : 'Ready when you are'}
    </>
  );
}

function CueList({
  session,
  cueStep,
  isResting,
}: {
  session: Session;
  cueStep: CueStep;
  isResting: boolean;
}): ReactElement {
  return (
    <ListGroup>
      {CUE_ICONS.slice(0, session.predepartureLevel).map((icon, index) => {
        const level = index + 1;
        const isDone = level < cueStep.cueLevel;
        return (
          <ListRow
            key={level}
            icon={isDone ? Check : icon}
            tone={isDone ? 'calm' : 'info'}
            title={getCue(level).title}
            trailing={
              level === cueStep.cueLevel ? (
                <Pill label={isResting ? 'Next' : 'Now'} />
              ) : (
                <Text variant="caption" color="textSecondary">
                  {isDone ? session.reps : 0} of {session.reps}
                </Text>
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}

export function DoorPracticeRunner({
  dog,
  session,
  run,
  onAdvance,
  onEnd,
  onCancel,
}: RunnerProps): ReactElement {
  const isDue = useIsStepDue(session, run);
  const step = getCurrentStep(session, run);
  const cueStep = getUpcomingExercise(session, run);
  if (cueStep.kind !== 'cue') {
    throw new Error(
      `step.kind must be cue in a pre-departure session, received ${cueStep.kind}`,
    );
  }
  const isResting = step.kind === 'rest';
  const cue = getCue(cueStep.cueLevel);
  const progress = {
    repetition: cueStep.repetition,
    repetitionCount: session.reps,
  };

  const footer = (
    <>
      <Button
        label={isResting ? 'Next repetition' : 'Done, next'}
        variant={isResting && !isDue ? 'secondary' : 'primary'}
        onPress={onAdvance}
      />
      <Button
        label="Dog distressed"
        variant="destructiveOutline"
        onPress={() => onEnd('distressed')}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leadingAction="close"
          title={`Door practice · Level ${session.predepartureLevel}`}
          onLeadingPress={onCancel}
        />
      }
      footer={footer}
    >
      {isResting ? (
        <CueCard
          key="rest"
          icon={Sofa}
          title={<RestCountdown run={run} durationSec={step.durationSec} />}
          instruction={`Do something ordinary. Go on once ${dog.name} has settled, sooner or later than this.`}
          {...progress}
        />
      ) : (
        <CueCard
          key="cue"
          icon={CUE_ICONS[cueStep.cueLevel - 1] ?? Check}
          title={cue.title}
          instruction={cue.instruction}
          {...progress}
        />
      )}
      {session.predepartureLevel !== MIN_PREDEPARTURE_LEVEL && (
        <CueList session={session} cueStep={cueStep} isResting={isResting} />
      )}
    </Screen>
  );
}
