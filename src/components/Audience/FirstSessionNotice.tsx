import { GUIDES, hasStartedSession, type Dog } from '@doorstep/core';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { colors, spacing } from '../../theme';
import { GuideSheet } from '../Coach/GuideSheet';
import { Card, Icon, Row, Text, TextLink, useSheet } from '../ui';

export function FirstSessionNotice({ dog }: { dog: Dog }): ReactElement | null {
  const { store } = useAccount();
  const sheet = useSheet();
  // Read once, so that the layout does not shift while the screen closes after Begin.
  const [isFirstSession] = useState(
    () => !hasStartedSession(store.sessions.getAllRecords()),
  );
  if (!isFirstSession) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row>
        <Icon icon={Info} size={18} color="info" />
        <Text role="heading" variant="cardTitle">
          Keep real absences short for now
        </Text>
      </Row>
      <Text>{GUIDES.realAbsences(dog.name).summary}</Text>
      <Row style={styles.link}>
        <TextLink
          label="What if I have to go out?"
          color="info"
          onPress={sheet.open}
        />
      </Row>
      <GuideSheet
        controller={sheet}
        guideId="realAbsences"
        dogName={dog.name}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.infoSoft, backgroundColor: colors.infoSoft },
  // Offsets the padding of the link's touch target.
  link: { marginVertical: -spacing.md, marginLeft: -spacing.xs },
});
