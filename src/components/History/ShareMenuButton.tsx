import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useExportHistory } from '../../hooks/history/useExportHistory';
import { ShareRows } from '../Audience/ShareRows';
import { IconButton, ListGroup, Sheet, useSheet } from '../ui';
import { ExportRow } from './ExportRow';

export function ShareMenuButton({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet();
  const { exportHistory, ...exportStatus } = useExportHistory(dog);
  return (
    <>
      <IconButton
        icon={Share}
        accessibilityLabel="Share progress"
        onPress={sheet.open}
      />
      <Sheet
        controller={sheet}
        title={`Share ${dog.name}’s progress`}
        description="Nothing is sent until you choose who gets it."
      >
        <ListGroup>
          <ShareRows
            dog={dog}
            onSelect={routeName =>
              sheet.close(() =>
                navigation.navigate(routeName, { dogId: dog.id }),
              )
            }
          />
          <ExportRow
            {...exportStatus}
            dogName={dog.name}
            onPress={() => sheet.close(exportHistory)}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
