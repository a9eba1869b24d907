import { compareSessions, formatCount, type Dog } from '@doorstep/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';
import { Banner, Button, ScreenIntro } from '../../components/ui';
import type { ImportDraft } from '../../hooks/history/useImportDraft';
import { ImportLayout } from './ImportLayout';
import { describeDuplicates } from './importText';
import { PagedList } from './PagedList';
import { PreviewRow } from './PreviewRow';
import { ResultingPlanCard } from './ResultingPlanCard';
import { RowErrorList } from './RowErrorList';

const SESSION_PAGE_SIZE = 10;

interface Props {
  dog: Dog;
  draft: ImportDraft;
  onConfirm(): void;
}

export function PreviewStep({ dog, draft, onConfirm }: Props): ReactElement {
  const { sessions, errors, duplicateCount } = draft;
  const sortedSessions = useMemo(
    () => [...sessions].sort(compareSessions).reverse(),
    [sessions],
  );
  const sessionTotal = formatCount(sessions.length, 'session');
  const hasRepeatedDates =
    new Set(sessions.map(({ date }) => date)).size < sessions.length;

  return (
    <ImportLayout
      footer={<Button label={`Import ${sessionTotal}`} onPress={onConfirm} />}
    >
      <ScreenIntro
        title="Does this look right?"
        description={`We found ${sessionTotal} to add to ${dog.name}’s history.`}
      />
      {errors.length > 0 && (
        <Banner
          icon={CircleAlert}
          tone="mild"
          message={`${formatCount(errors.length, 'row')} will be left out. You can fix your file and import it again later.`}
        />
      )}
      <ResultingPlanCard dog={dog} newSessions={sessions} />
      {duplicateCount > 0 && (
        <Banner icon={Info} message={describeDuplicates(draft)} />
      )}
      {hasRepeatedDates && (
        <Banner
          icon={Info}
          message="Some days have several sessions. We keep them all, and the plan follows the hardest result of each day."
        />
      )}
      <RowErrorList errors={errors} />
      <PagedList
        title="Sessions to add"
        items={sortedSessions}
        pageSize={SESSION_PAGE_SIZE}
        renderItem={session => (
          <PreviewRow key={session.id} session={session} />
        )}
      />
    </ImportLayout>
  );
}
