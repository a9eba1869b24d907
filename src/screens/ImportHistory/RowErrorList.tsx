import type { CsvError } from '@doorstep/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ui';
import { PagedList } from './PagedList';

const ERROR_PAGE_SIZE = 5;

export function RowErrorList({
  errors,
}: {
  errors: readonly CsvError[];
}): ReactElement {
  return (
    <PagedList
      title="Rows left out"
      items={errors}
      pageSize={ERROR_PAGE_SIZE}
      renderItem={({ line, message }) => (
        <ListRow
          key={line}
          icon={CircleAlert}
          tone="mild"
          title={`Line ${line}`}
          subtitle={message}
        />
      )}
    />
  );
}
