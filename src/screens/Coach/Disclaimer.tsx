import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components/ui';
import { colors, maxFontScales, spacing } from '../../theme';

export function Disclaimer(): ReactElement {
  return (
    <Row style={styles.banner}>
      <Icon icon={Info} size={16} color="info" />
      <Text
        variant="caption"
        color="info"
        maxFontSizeMultiplier={maxFontScales.tab}
      >
        Training guidance, not a substitute for your vet.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    backgroundColor: colors.infoSoft,
  },
});
