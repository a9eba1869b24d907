import type { ReactElement } from 'react';
import { useCoachQuestions } from '../../hooks/audience/useCoachQuestions';
import { useDog, useSessions } from '../../hooks/useRecords';
import type { StackScreenProps } from '../../navigators/routes';
import { SummaryPreview } from './SummaryPreview';

function StoredDogSummary({ dogId }: { dogId: string }): ReactElement {
  const dog = useDog(dogId);
  const sessions = useSessions(dogId);
  const coachQuestions = useCoachQuestions(dogId);
  return (
    <SummaryPreview
      dogId={dogId}
      profile={dog}
      sessions={sessions}
      coachQuestions={coachQuestions}
    />
  );
}

export function VetSummaryScreen({
  route: { params },
}: StackScreenProps<'VetSummary'>): ReactElement {
  return 'dogId' in params ? (
    <StoredDogSummary dogId={params.dogId} />
  ) : (
    <SummaryPreview
      profile={params.profile}
      sessions={[]}
      coachQuestions={[]}
    />
  );
}
