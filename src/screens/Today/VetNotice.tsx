import {
  describeSustainedDecline,
  type Dog,
  type Insights,
  type Plan,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { VetAdviceCard } from '../../components/Vet/VetAdviceCard';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/Services';
import { acknowledgeVetAdvice } from '../../store/dogActions';

interface Props {
  dog: Dog;
  plan: Plan;
  insights: Insights;
}

export function VetNotice({ dog, plan, insights }: Props): ReactElement | null {
  const { clock } = useServices();
  const { store } = useAccount();
  const decline = insights.sustainedDecline;

  function handleAcknowledge(): void {
    acknowledgeVetAdvice(store, plan, clock.getNow());
  }

  if (plan.isPaused) {
    return (
      <VetAdviceCard
        dog={dog}
        title="The plan is paused for vet advice"
        reason={`${dog.name} was distressed three days in a row, and pain or illness can be behind that. Sessions won’t get harder until you confirm you’ve read the advice.`}
        onAcknowledge={handleAcknowledge}
      />
    );
  }
  if (
    decline &&
    dog.vetAdviceAcknowledgedAt.every(
      acknowledgedAt => acknowledgedAt < decline.lastSignAt,
    )
  ) {
    return (
      <VetAdviceCard
        dog={dog}
        title="Worth a word with your vet"
        reason={describeSustainedDecline(decline, dog.name)}
        onAcknowledge={handleAcknowledge}
      />
    );
  }
  return null;
}
