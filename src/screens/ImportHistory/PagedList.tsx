import { useState, type ReactElement } from 'react';
import { Button, Column, ListGroup, Row, Text } from '../../components/ui';

interface Props<Item> {
  title: string;
  items: readonly Item[];
  pageSize: number;
  /** Returns a keyed `ListRow`. */
  renderItem(item: Item): ReactElement;
}

/** Mounts at most `pageSize` rows, however many `items` there are. */
export function PagedList<Item>({
  title,
  items,
  pageSize,
  renderItem,
}: Props<Item>): ReactElement | null {
  const [startIndex, setStartIndex] = useState(0);
  const endIndex = Math.min(startIndex + pageSize, items.length);
  if (items.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <ListGroup title={title}>
        {items.slice(startIndex, endIndex).map(renderItem)}
      </ListGroup>
      {items.length > pageSize && (
        <Row justify="space-between">
          <Button
            label="Previous"
            accessibilityLabel={`${title}, previous page`}
            variant="secondary"
            size="small"
            isDisabled={startIndex === 0}
            onPress={() => setStartIndex(startIndex - pageSize)}
          />
          <Text
            aria-live="polite"
            variant="caption"
            color="textSecondary"
            align="center"
          >
            {startIndex + 1}–{endIndex} of {items.length}
          </Text>
          <Button
            label="Next"
            accessibilityLabel={`${title}, next page`}
            variant="secondary"
            size="small"
            isDisabled={endIndex === items.length}
            onPress={() => setStartIndex(endIndex)}
          />
        </Row>
      )}
    </Column>
  );
}
