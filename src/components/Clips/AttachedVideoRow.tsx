import type { Clip } from '@doorstep/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, TextLink, useSheet } from '../ui';
import { RemoveClipSheet } from './RemoveClipSheet';

export function AttachedVideoRow({ clip }: { clip: Clip }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Check}
          tone="calm"
          title="Video attached"
          subtitle="Its reading appears at the top"
          trailing={<TextLink label="Remove" onPress={sheet.open} />}
        />
      </ListGroup>
      <RemoveClipSheet controller={sheet} clip={clip} />
    </>
  );
}
