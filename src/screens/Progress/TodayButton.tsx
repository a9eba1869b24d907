import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/ui';

export function TodayButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Go to today’s session"
      onPress={() => navigation.navigate('Home', { screen: 'Today' })}
    />
  );
}
