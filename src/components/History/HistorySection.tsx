import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useExportHistory } from '../../hooks/history/useExportHistory';
import { ListGroup, ListRow } from '../ui';
import { ExportRow } from './ExportRow';

export function HistorySection({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const { exportHistory, ...exportStatus } = useExportHistory(dog);
  return (
    <ListGroup title="Your history">
      <ExportRow {...exportStatus} dogName={dog.name} onPress={exportHistory} />
      <ListRow
        icon={Table}
        title="Import a spreadsheet"
        onPress={() => navigation.navigate('ImportHistory', { dogId: dog.id })}
      />
    </ListGroup>
  );
}
