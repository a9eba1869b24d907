import {
  buildSessionSteps,
  describePlanReason,
  formatDuration,
  getPlanTarget,
  SESSION_TYPE_LABELS,
} from '@doorstep/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { FirstSessionNotice } from '../../components/Audience/FirstSessionNotice';
import { RunnerAdvice } from '../../components/Audience/RunnerAdvice';
import { MonitorLinkRow } from '../../components/Monitor/MonitorLinkRow';
import { TimerAlertHint } from '../../components/Reminders/TimerAlertHint';
import {
  formatSessionLength,
  formatTarget,
} from '../../components/Session/formatTarget';
import {
  Button,
  Column,
  RadioCard,
  Screen,
  ScreenHeader,
  ScreenIntro,
  Text,
  useToast,
} from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useEasierTarget } from '../../hooks/useEasierTarget';
import { usePlan } from '../../hooks/usePlan';
import { useDog } from '../../hooks/useRecords';
import {
  useStartRefusal,
  type StartRefusal,
} from '../../hooks/useStartRefusal';
import type { StackScreenProps } from '../../navigators/routes';
import { useServices } from '../../services/Services';
import { beginSession } from '../../store/sessionActions';
import { ReadyChecklist } from './ReadyChecklist';

function describeRefusal(refusal: StartRefusal, dogName: string): string {
  switch (refusal) {
    case 'dogDeleted':
      return `${dogName} was removed on another phone.`;
    case 'subscriptionRequired':
      return 'The next session needs a subscription.';
    case 'dailyLimitReached':
      return `${dogName} has already done today’s session.`;
    case 'sessionRunning':
    case 'freeSessionRunning':
      return 'A session is already running on another phone.';
  }
}

export function SessionReadyScreen({
  navigation,
  route,
}: StackScreenProps<'SessionReady'>): ReactElement {
  const { clock, haptics } = useServices();
  const { store } = useAccount();
  const dog = useDog(route.params.dogId);
  const date = useCurrentDate();
  const plan = usePlan(dog);
  const easier = useEasierTarget(dog, date);
  const refusal = useStartRefusal(dog);
  const showToast = useToast();
  const [isEasierSelected, setIsEasierSelected] = useState(true);

  const planTarget = getPlanTarget(plan);
  const target = easier && isEasierSelected ? easier.target : planTarget;
  const {
    steps: [firstStep],
    estimatedTotalSec,
  } = buildSessionSteps({ ...target, dogId: dog.id, date });
  const isAbsence = target.type === 'absence';

  function handleBegin(): void {
    // Today's button has checked too, but another phone can cause a refusal while this screen is open.
    if (refusal) {
      showToast('error', describeRefusal(refusal, dog.name));
      navigation.goBack();
      return;
    }
    haptics.playPattern('impact');
    const session = beginSession(store, dog.id, target, clock.getNow());
    navigation.replace('SessionRunner', { sessionId: session.id });
  }

  const footer = (
    <>
      {isAbsence && firstStep && (
        <Text variant="caption" color="textSecondary" align="center">
          Tap, then step outside for {formatDuration(firstStep.durationSec)}.
        </Text>
      )}
      <Button label="Begin session" onPress={handleBegin} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leadingAction="close"
          title={SESSION_TYPE_LABELS[target.type]}
        />
      }
      footer={footer}
    >
      <ScreenIntro
        title={`Ready when ${dog.name} is`}
        description={`${formatTarget(target)} today, about ${formatSessionLength(estimatedTotalSec)} in all.`}
      />
      {easier && (
        <Column gap="sm" role="radiogroup" aria-label="Today’s target">
          <RadioCard
            title={formatTarget(easier.target)}
            badge={{ icon: Sparkles, label: 'Coach’s pick' }}
            description={easier.reason}
            isSelected={isEasierSelected}
            onPress={() => setIsEasierSelected(true)}
          />
          <RadioCard
            title={formatTarget(planTarget)}
            badge={{ tone: 'neutral', label: 'The plan' }}
            description={describePlanReason(plan.reasonCode, dog.name)}
            isSelected={!isEasierSelected}
            onPress={() => setIsEasierSelected(false)}
          />
        </Column>
      )}
      <FirstSessionNotice dog={dog} />
      <RunnerAdvice dog={dog} target={target} />
      {isAbsence && <MonitorLinkRow />}
      <ReadyChecklist dogName={dog.name} sessionType={target.type} />
      {isAbsence && <TimerAlertHint />}
    </Screen>
  );
}
