import {
  assessSafety,
  findSubjectDog,
  getVetAdvice,
  getVetAdviceTitle,
  OWNER_CRISIS_TEXT,
  type Dog,
} from '@doorstep/core';
import { useMemo, type ReactElement } from 'react';
import { HelplineList } from '../../components/Coach/HelplineList';
import { Text } from '../../components/ui';
import { VetAdviceCard } from '../../components/Vet/VetAdviceCard';
import { useDogs } from '../../hooks/useRecords';
import { isPendingTurn, type CoachTurn } from '../../store/coachTurns';
import { Bubble } from './Bubble';
import { PendingBubble } from './PendingBubble';
import { ReplyBubble } from './ReplyBubble';

interface Props {
  dog: Dog;
  turn: CoachTurn;
}

/** The reply, or until it arrives the safety advice that needs no server. */
export function TurnResponse({ dog, turn }: Props): ReactElement {
  const { question, reply } = turn;
  const dogs = useDogs();
  const canHaveVetAdvice = !reply || reply.vetAdvice !== undefined;
  // The advice names the dog that the question is about, which may be another.
  const subjectDog = useMemo(() => {
    if (!canHaveVetAdvice) {
      return dog;
    }
    const otherDogs = dogs.filter(({ id }) => id !== dog.id);
    return findSubjectDog(question.text, [dog, ...otherDogs]) ?? dog;
  }, [canHaveVetAdvice, question.text, dog, dogs]);
  const safety = useMemo(
    () => (reply ? undefined : assessSafety(question.text, subjectDog.name)),
    [subjectDog.name, reply, question.text],
  );
  const vetAdvice = safety
    ? getVetAdvice(safety, subjectDog.name)
    : reply?.vetAdvice;
  const hasCrisisText =
    safety?.isOwnerInCrisis ?? reply?.text.includes(OWNER_CRISIS_TEXT);
  const vetCard = vetAdvice && (
    <VetAdviceCard
      dog={subjectDog}
      title={getVetAdviceTitle(vetAdvice.isEmergency)}
      {...vetAdvice}
    />
  );

  return (
    <>
      {vetAdvice?.isEmergency && vetCard}
      {safety?.isOwnerInCrisis && (
        <Bubble author="coach">
          <Text selectable>{OWNER_CRISIS_TEXT}</Text>
        </Bubble>
      )}
      {reply && <ReplyBubble dog={dog} reply={reply} />}
      {hasCrisisText && <HelplineList />}
      {isPendingTurn(turn) && <PendingBubble dogName={dog.name} />}
      {!vetAdvice?.isEmergency && vetCard}
    </>
  );
}
