import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { Button, Icon, type IconComponent } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';
import { MonitorLayout } from './MonitorLayout';
import { MonitorNote } from './MonitorNote';

const MAX_DOG_WIDTH = 260;

interface Props {
  icon: IconComponent;
  title: string;
  description: string;
  actionLabel: string;
  onAction(): void;
}

/** Replaces the camera preview without a subscription or the camera permission. */
export function MonitorIntro({
  icon,
  title,
  description,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const { height } = useWindowDimensions();
  const picture = (
    <View style={styles.picture}>
      <Icon icon={icon} size={32} color="accent" />
      <DogSleeping width={Math.min(MAX_DOG_WIDTH, height * 0.3)} />
    </View>
  );
  return (
    <MonitorLayout
      picture={picture}
      title={title}
      description={description}
      footer={
        <Button label={actionLabel} variant="heroPrimary" onPress={onAction} />
      }
    >
      <MonitorNote icon={Eye} message="A live picture on your main phone" />
      <MonitorNote
        icon={Sparkles}
        message="Each clip is checked for barking and pacing"
      />
      <MonitorNote icon={Lock} message="Nothing is recorded between sessions" />
    </MonitorLayout>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.heroFill,
  },
});
