import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { Hallway } from '../../assets/illustrations/Hallway';
import { Logo } from '../../assets/illustrations/Logo';
import {
  Banner,
  Column,
  Row,
  Screen,
  Text,
  TextLink,
} from '../../components/ui';
import { useSignIn } from '../../hooks/useSignIn';
import type { StackScreenProps } from '../../navigators/routes';
import { AppleButton } from './AppleButton';

/** The height of the logo, the text and the footer. */
const RESERVED_HEIGHT = 340;
const RESERVED_HEIGHT_WITH_ERROR = 380;
const MAX_SCENE_WIDTH = 430;

function HallwayScene({
  reservedHeight,
}: {
  reservedHeight: number;
}): ReactElement {
  const window = useWindowDimensions();
  const width = Math.min(
    window.width,
    (window.height - reservedHeight) * 0.8,
    MAX_SCENE_WIDTH,
  );
  return (
    <View style={styles.scene}>
      <Hallway width={width} />
      <View style={styles.dog}>
        <DogSleeping width={width * 0.53} />
      </View>
    </View>
  );
}

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): ReactElement {
  const { startSignIn, isSigningIn, errorMessage } = useSignIn();

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Banner
          tone="distressed"
          icon={CircleAlert}
          message={errorMessage}
          action={{ label: 'Retry', onPress: startSignIn }}
        />
      )}
      <AppleButton isLoading={isSigningIn} onPress={startSignIn} />
      <Row justify="center" isWrapping style={styles.agreement}>
        <Text variant="caption" color="onHeroSecondary" align="center">
          By continuing you agree to the
        </Text>
        <Row justify="center" isWrapping style={styles.agreement}>
          <TextLink
            label="Terms"
            color="onHeroSecondary"
            onPress={() => navigation.navigate('Terms')}
          />
          <Text variant="caption" color="onHeroSecondary">
            and
          </Text>
          <TextLink
            label="Privacy Policy"
            color="onHeroSecondary"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Row>
    </>
  );

  return (
    <Screen background="hero" footer={footer} contentStyle={styles.content}>
      <Row justify="center">
        <Logo width={34} />
        <Text variant="heading" color="onHero">
          Doorstep
        </Text>
      </Row>
      <HallwayScene
        reservedHeight={
          errorMessage ? RESERVED_HEIGHT_WITH_ERROR : RESERVED_HEIGHT
        }
      />
      <Column gap="md">
        <Text role="heading" variant="title" color="onHero" align="center">
          {'Help your dog feel\nsafe home alone'}
        </Text>
        <Text color="onHeroSecondary" align="center">
          One short session a day, paced by how your dog is really doing.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly' },
  scene: { alignSelf: 'center', alignItems: 'center' },
  dog: { position: 'absolute', bottom: '7%' },
  agreement: { gap: 0, maxWidth: '100%' },
});
