import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  /** `ListRow` elements. */
  children: ReactNode;
}

export function ListGroup({ title, children }: Props): ReactElement {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Clips the top separator of the first row.
  rows: { marginTop: -1 },
});
