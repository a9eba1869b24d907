import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card, Row, Text } from '../ui';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle: string;
  action?: ReactNode;
  /** Shown below the row. */
  children?: ReactNode;
}

/** Every state of a clip has this layout, so that a change of state moves nothing below it. */
export function ClipNotice({
  leading,
  title,
  subtitle,
  action,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.row}>
        {leading}
        <Row isFlexible isWrapping>
          <View aria-live="polite" style={styles.text}>
            <Text variant="bodyBold">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {action}
        </Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { minHeight: sizes.touchTarget },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
});
