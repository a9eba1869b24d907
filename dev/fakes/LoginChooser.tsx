import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, ListGroup, ListRow, Text } from '../../src/components/ui';
import { colors, radii, spacing } from '../../src/theme';
import type { LoginSummary } from '../devServerClient';
import { loginPrompt } from './fakeAppleSignIn';

/** Stands in for Apple's sign-in sheet. */
export function LoginChooser({
  logins,
}: {
  logins: readonly LoginSummary[];
}): ReactElement | null {
  const { selectLogin } = useStore(loginPrompt);
  if (!selectLogin) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.sheet}>
        <Text role="heading" variant="heading" style={styles.title}>
          Choose a test login
        </Text>
        <ScrollView>
          <ListGroup>
            {logins.map(({ id, title, description }) => (
              <View key={id} testID={`login-${id}`}>
                <ListRow
                  title={title}
                  subtitle={description}
                  onPress={() => selectLogin(id)}
                />
              </View>
            ))}
          </ListGroup>
        </ScrollView>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={() => selectLogin(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.heroScrim },
  sheet: {
    maxHeight: '85%',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  title: { flexShrink: 0 },
});
