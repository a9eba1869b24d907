import type { Dog, Insights, Plan } from '@doorstep/core';
import type { ReactElement } from 'react';
import { VetAdviceCard } from '../../components/Vet/VetAdviceCard';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/Services';
import { acknowledgePause } from '../../store/dogActions';

interface Props {
  dog: Dog;
  plan: Plan;
  insights: Insights;
}

export function VetNotice({ dog, plan, insights }: Props): ReactElement | null {
  const { clock } = useServices();
  const { store } = useAccount();

  if (plan.isPaused) {
    return (
      <VetAdviceCard
        dog={dog}
        title="The plan is paused for vet advice"
        reason={`${dog.name} was distressed three days in a row, and pain or illness can be behind that. Sessions won’t get harder until you confirm you’ve read the advice.`}
        onAcknowledge={() => acknowledgePause(store, plan, clock.getNow())}
      />
    );
  }
  if (insights.sustainedDecline) {
    return (
      <VetAdviceCard
        dog={dog}
        title="Worth a word with your vet"
        reason={`Being alone has been getting harder for ${dog.name} over several sessions. A vet can rule out pain or illness and talk with you about extra help.`}
      />
    );
  }
  return null;
}
