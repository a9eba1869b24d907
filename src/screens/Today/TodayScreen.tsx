import { addDays } from '@doorstep/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { GuideCard } from '../../components/Audience/GuideCard';
import { SubscriptionGate } from '../../components/Billing/SubscriptionGate';
import { CoachCard } from '../../components/Coach/CoachCard';
import { MilestoneCard } from '../../components/Progress/MilestoneCard';
import { ReminderHint } from '../../components/Reminders/ReminderHint';
import { Screen } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useActiveDog } from '../../hooks/useActiveDog';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDayStatus } from '../../hooks/useDayStatus';
import { useInsights, usePlan } from '../../hooks/usePlan';
import { useServices } from '../../services/Services';
import { completeElapsedSessions } from '../../store/sessionActions';
import { DoneCard } from './DoneCard';
import { OtherDogBanners } from './OtherDogBanners';
import { PlannedCard } from './PlannedCard';
import { RunningCard } from './RunningCard';
import { TodayHeader } from './TodayHeader';
import { TomorrowCard } from './TomorrowCard';
import { EarlierLogCard, AwaitingLogCard } from './UnloggedCards';
import { VetNotice } from './VetNotice';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();
  const dog = useActiveDog();
  const currentDate = useCurrentDate();
  const plan = usePlan(dog);
  const insights = useInsights(dog);
  const { runningSession, unloggedSession, completedSession } = useDayStatus(
    dog.id,
  );
  const isAwaitingLog = unloggedSession?.date === currentDate;
  const isInProgress = isAwaitingLog || runningSession !== undefined;

  // Only while focused: under an open runner, the countdown continues into overtime.
  useFocusEffect(
    useCallback(() => {
      if (unloggedSession) {
        completeElapsedSessions(store, clock.getNow());
      }
    }, [clock, store, unloggedSession]),
  );

  function renderMainCard(): ReactElement {
    if (runningSession) {
      return <RunningCard dog={dog} session={runningSession} />;
    }
    if (isAwaitingLog) {
      return <AwaitingLogCard dog={dog} session={unloggedSession} />;
    }
    if (completedSession) {
      return (
        <>
          <DoneCard
            dog={dog}
            session={completedSession}
            plan={plan}
            bestTime={insights.bestTime}
          />
          <TomorrowCard
            dog={dog}
            plan={plan}
            completedSession={completedSession}
          />
        </>
      );
    }
    return <PlannedCard dog={dog} plan={plan} date={currentDate} />;
  }

  return (
    <Screen edges={['top']}>
      <TodayHeader dog={dog} currentDate={currentDate} />
      <ConnectionBanner />
      <OtherDogBanners activeDogId={dog.id} />
      <VetNotice dog={dog} plan={plan} insights={insights} />
      {unloggedSession && !isAwaitingLog && (
        <EarlierLogCard dog={dog} session={unloggedSession} />
      )}
      {renderMainCard()}
      {!isInProgress && (
        <CoachCard
          dog={dog}
          plan={plan}
          insights={insights}
          sessionDate={completedSession ? addDays(currentDate, 1) : currentDate}
        />
      )}
      {!isInProgress && <SubscriptionGate dog={dog} />}
      <WeekStrip dog={dog} currentDate={currentDate} />
      <ReminderHint dog={dog} />
      <GuideCard dog={dog} />
      <MilestoneCard dog={dog} plan={plan} insights={insights} />
    </Screen>
  );
}
