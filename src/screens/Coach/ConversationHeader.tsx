import { formatCount } from '@doorstep/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoachAvatar } from '../../components/Coach/CoachAvatar';
import { DogSwitcher } from '../../components/Dog/DogSwitcher';
import {
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
  useSheet,
} from '../../components/ui';
import { useDogs } from '../../hooks/useRecords';
import { maxFontScales, spacing } from '../../theme';
import { Suggestions, type SuggestionProps } from './Suggestions';

const MIN_TITLE_WIDTH = 72;

export function ConversationHeader({
  dog,
  insights,
  onAsk,
}: SuggestionProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheet = useSheet();
  const { sessionCount } = insights.totals;
  const knownHistory =
    sessionCount === 0 ? 'starting plan' : formatCount(sessionCount, 'session');
  const hasDogSwitcher = useDogs().length > 1;

  return (
    <>
      <Row gap="xs" style={[styles.header, { marginTop: insets.top }]}>
        <CoachAvatar />
        <Column style={styles.title}>
          <Text
            role="heading"
            variant="cardTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.tab}
          >
            Coach
          </Text>
          {!hasDogSwitcher && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.tab}
            >
              Knows {dog.name}’s {knownHistory}
            </Text>
          )}
        </Column>
        <DogSwitcher variant="compact" />
        <IconButton
          icon={Lightbulb}
          accessibilityLabel="This week and suggested questions"
          onPress={sheet.open}
        />
      </Row>
      <Sheet controller={sheet} title="From your coach">
        <Suggestions
          dog={dog}
          insights={insights}
          onAsk={text => sheet.close(() => onAsk(text))}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.sm, paddingLeft: spacing.gutter },
  title: { flex: 1, minWidth: MIN_TITLE_WIDTH, marginLeft: spacing.sm },
});
