import { describeWeeklySummary, type Dog, type Insights } from '@doorstep/core';
import type { ReactElement } from 'react';
import { CoachNote } from '../../components/Coach/CoachNote';
import { ListGroup, ListRow } from '../../components/ui';
import { useOpeningQuestions } from '../../hooks/coach/useOpeningQuestions';
import { TOPIC_ICONS } from './topicIcons';

export interface SuggestionProps {
  dog: Dog;
  insights: Insights;
  onAsk(text: string): void;
}

/** This week's summary and the questions chosen from the dog's history. */
export function Suggestions({
  dog,
  insights,
  onAsk,
}: SuggestionProps): ReactElement {
  const questions = useOpeningQuestions(dog, insights);
  return (
    <>
      <CoachNote
        title="This week"
        text={describeWeeklySummary(insights.weeklySummary, dog.name)}
      />
      <ListGroup title="You could ask">
        {questions.map(({ topic, text }) => (
          <ListRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={text}
            onPress={() => onAsk(text)}
          />
        ))}
      </ListGroup>
    </>
  );
}
