import type { SessionType } from '@doorstep/core';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import Sofa from 'lucide-react-native/icons/sofa';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../components/ui';

export function ReadyChecklist({
  dogName,
  sessionType,
}: {
  dogName: string;
  sessionType: SessionType;
}): ReactElement {
  return (
    <ListGroup title="Before you begin">
      <ListRow
        icon={Sofa}
        title={`Let ${dogName} settle first`}
        subtitle="After a potty break, with water nearby"
      />
      {sessionType === 'absence' ? (
        <>
          <ListRow
            icon={Eye}
            title="Have a way to watch or listen"
            subtitle="Any camera, a video call or your own ears"
          />
          <ListRow
            icon={Footprints}
            title="Leave and return without a fuss"
            subtitle="Come back at the first sign of worry"
          />
        </>
      ) : (
        <>
          <ListRow
            icon={Footprints}
            title="Be as boring as you can"
            subtitle="No talking, treats or goodbyes"
          />
          <ListRow
            icon={Eye}
            title="Watch from the corner of your eye"
            subtitle="Looking up is fine. Whining or pacing means pause."
          />
        </>
      )}
    </ListGroup>
  );
}
