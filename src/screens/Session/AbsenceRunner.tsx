import {
  formatDuration,
  formatTimer,
  getCurrentStep,
  getUpcomingExercise,
} from '@doorstep/core';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MonitorStill } from '../../components/Monitor/MonitorStill';
import {
  Banner,
  Button,
  Column,
  FadeIn,
  Row,
  Screen,
  ScreenHeader,
  StepBar,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme';
import type { RunnerProps } from './runnerProps';
import { TimerRing } from './TimerRing';
import { useIsStepDue } from './useIsStepDue';

const STEP_LABELS = {
  warmUp: 'Warm-up',
  target: 'The target',
  rest: 'Rest',
  cue: 'Practice',
};

interface StepState {
  isResting: boolean;
  isDue: boolean;
}

function getGuidance(
  dogName: string,
  { isResting, isDue }: StepState,
): [title: string, description: string] {
  if (isResting) {
    return isDue
      ? [
          'Go on when you’re both ready',
          `Wait longer if ${dogName} hasn’t settled yet.`,
        ]
      : [
          'Stay in, and be boring',
          `Do something ordinary while ${dogName} settles again.`,
        ];
  }
  return isDue
    ? ['Time to go in', `Walk in calmly, with a quiet hello for ${dogName}.`]
    : [
        'Stay out, and keep watching',
        'Come back at the first sign of worry. Ending early is good training too.',
      ];
}

function RunnerActions({
  session,
  run,
  isResting,
  isDue,
  onAdvance,
  onEnd,
  onMarkFirstSign,
}: RunnerProps & StepState): ReactElement {
  const departure = getUpcomingExercise(session, run);
  const distressButton = (
    <Button
      label="Dog distressed"
      variant="destructiveSoft"
      onPress={() => onEnd('distressed')}
      style={styles.action}
    />
  );

  if (isResting) {
    return (
      <>
        <Button
          key="stepOut"
          label={`Step out for ${formatDuration(departure.durationSec)}`}
          variant={isDue ? 'heroPrimary' : 'heroOutline'}
          onPress={onAdvance}
        />
        <Row align="stretch" isWrapping>
          <Button
            label="Finish early"
            variant="heroSecondary"
            onPress={() => onEnd('cameBack')}
            style={styles.action}
          />
          {distressButton}
        </Row>
      </>
    );
  }
  const isEarlyEnding = departure.kind === 'target' && !isDue;
  return (
    <>
      {run.firstSignSec === undefined ? (
        <Button
          label="Mark first sign"
          variant="heroOutline"
          size="small"
          icon={Flag}
          onPress={onMarkFirstSign}
        />
      ) : (
        <Banner
          tone="hero"
          icon={Flag}
          message={`First sign marked at ${formatTimer(run.firstSignSec)}`}
        />
      )}
      <Row align="stretch" isWrapping>
        <Button
          label={isDue ? 'I’m back' : 'I came back'}
          variant={isDue ? 'heroPrimary' : 'heroSecondary'}
          onPress={isEarlyEnding ? () => onEnd('cameBack') : onAdvance}
          style={styles.action}
        />
        {distressButton}
      </Row>
    </>
  );
}

export function AbsenceRunner(props: RunnerProps): ReactElement {
  const { dog, session, run, onCancel } = props;
  const step = getCurrentStep(session, run);
  const { repetition } = getUpcomingExercise(session, run);
  const stepState = {
    isResting: step.kind === 'rest',
    isDue: useIsStepDue(session, run),
  };
  const [title, description] = getGuidance(dog.name, stepState);

  return (
    <Screen
      background="hero"
      header={
        <ScreenHeader
          leadingAction="close"
          color="onHero"
          title={`${stepState.isResting ? 'Next: repetition' : 'Repetition'} ${repetition} of ${session.reps}`}
          onLeadingPress={onCancel}
        />
      }
      footer={<RunnerActions {...props} {...stepState} />}
    >
      <StepBar
        background="hero"
        stepCount={session.reps}
        stepIndex={repetition - 1}
      />
      <Column gap="md" justify="space-evenly" style={styles.body}>
        <TimerRing
          label={STEP_LABELS[step.kind]}
          run={run}
          durationSec={step.durationSec}
          color={stepState.isResting ? 'heroProgress' : 'accent'}
        />
        <MonitorStill session={session} />
        <FadeIn key={title} style={styles.guidance}>
          <Text role="heading" variant="heading" color="onHero" align="center">
            {title}
          </Text>
          <Text color="onHeroSecondary" align="center">
            {description}
          </Text>
        </FadeIn>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1 },
  guidance: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%' },
});
