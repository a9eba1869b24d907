import { formatCount, formatList, isCompletedSession } from '@doorstep/core';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListGroup, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useDogs } from '../../hooks/useRecords';

export function DeletedDataList(): ReactElement {
  const { sessions } = useAccount().store;
  const dogs = useDogs();
  const sessionCount = useStore(
    sessions.rows,
    () => sessions.getAllRecords().filter(isCompletedSession).length,
  );

  return (
    <ListGroup title="What gets deleted">
      {dogs.length > 0 && (
        <ListRow
          icon={PawPrint}
          tone="distressed"
          title={formatCount(dogs.length, 'dog profile')}
          subtitle={formatList(dogs.map(dog => dog.name))}
        />
      )}
      {sessionCount > 0 && (
        <ListRow
          icon={ChartLine}
          tone="distressed"
          title={formatCount(sessionCount, 'session')}
          subtitle="To keep a copy, export it in Settings first"
        />
      )}
      <ListRow
        icon={MessageCircle}
        tone="distressed"
        title="Clips and coach conversations"
      />
      <ListRow
        icon={UserRound}
        tone="distressed"
        title="Your sign-in and reminders"
      />
    </ListGroup>
  );
}
