import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { Button, IconTile, type IconComponent } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';
import { MonitorLayout } from './MonitorLayout';
import { MonitorNote } from './MonitorNote';

interface Props {
  icon: IconComponent;
  title: string;
  description: string;
  actionLabel: string;
  onAction(): void;
}

/** Shown in place of the camera while something is missing. */
export function MonitorIntro({
  icon,
  title,
  description,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const picture = (
    <View style={styles.picture}>
      <DogSleeping width={220} />
      <View style={styles.badge}>
        <IconTile icon={icon} tone="hero" size={44} isRound />
      </View>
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
    padding: spacing.xxl,
    borderRadius: radii.hero,
    backgroundColor: colors.heroFill,
  },
  badge: { position: 'absolute', top: spacing.md, right: spacing.md },
});
