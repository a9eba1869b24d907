import type { Dog, Insights } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Card, ListGroup, Row } from '../ui';
import { GoalForecast } from './GoalForecast';
import { GoalRow } from './GoalRow';

const FORECAST_LINK = {
  label: 'Ask the coach',
  question: 'Will we reach our goal in time?',
};
const COVER_LINK = {
  label: 'Plan cover',
  question: 'How do I plan cover for the hours I’m away?',
};

interface Props {
  dog: Dog;
  insights: Insights;
}

export function GoalCard({ dog, insights: { goal } }: Props): ReactElement {
  const navigation = useNavigation();
  if (!goal) {
    return (
      <ListGroup>
        <GoalRow dog={dog} />
      </ListGroup>
    );
  }
  const needsCover =
    goal.status === 'outOfReach' || goal.status === 'overFourHours';
  const { label, question } = needsCover ? COVER_LINK : FORECAST_LINK;
  return (
    <Card style={styles.card}>
      <GoalForecast goal={goal} dogName={dog.name} />
      <Row isWrapping>
        {goal.status !== 'reached' && (
          <Button
            label={label}
            icon={Sparkles}
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate('Home', {
                screen: 'Coach',
                params: { question },
              })
            }
            style={styles.button}
          />
        )}
        <Button
          label="Edit goal"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Goal', { dogId: dog.id })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  button: { flexGrow: 1 },
});
