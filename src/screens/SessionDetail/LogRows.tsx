import { SIGN_LABELS, type Dog, type Session } from '@doorstep/core';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, type ReactElement } from 'react';
import { ListGroup, ListRow } from '../../components/ui';
import { useSessions } from '../../hooks/useRecords';
import { describePlanEffect } from './describePlanEffect';

interface Props {
  dog: Dog;
  session: Session;
}

export function LogRows({ dog, session }: Props): ReactElement {
  const sessions = useSessions(dog.id);
  const planEffect = useMemo(
    () => describePlanEffect(dog, sessions, session),
    [dog, sessions, session],
  );
  const signs = session.signs.map(sign => SIGN_LABELS[sign]).join(', ');
  return (
    <ListGroup>
      {session.outcome !== undefined && (
        <ListRow icon={Eye} title="Signs" subtitle={signs || 'None noted'} />
      )}
      {session.note !== undefined && (
        <ListRow icon={NotebookPen} title="Your note" subtitle={session.note} />
      )}
      <ListRow icon={Repeat} title="What the plan did" subtitle={planEffect} />
    </ListGroup>
  );
}
