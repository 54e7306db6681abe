import type { LocalDive } from '@sumbi/core/dives/localDive';
import { countActiveCriteria, EMPTY_DIVE_FILTER } from '@sumbi/core/dives/search';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FloatingButton } from '../../../components/FloatingButton';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingState } from '../../../components/states/LoadingState';
import { routes } from '../../../config/routes';
import type { SplitSelection } from '../../../hooks/useSplitSelection';
import { refreshDiveOffers } from '../../diveOffers/diveOfferQueries';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useLogbookState } from '../useLogbook';
import { DiveList } from './DiveList';
import { LogNotices } from './LogNotices';
import { LogSummary } from './LogSummary';
import { SearchBar } from './SearchBar';
import { useFilteredDives } from './useFilteredDives';

interface LogListProps {
  active: ActiveLogbook;
  selection: SplitSelection;
}

/** The log with its summary and search. Without dives it shows the first sync as loading. */
export function LogList({
  active,
  selection: { selectedId, openItem },
}: LogListProps): ReactElement {
  const { t } = useTranslation('logbook');
  const hasDives = useLogbookState().orderedDives.length > 0;
  const [filter, setFilter] = useState(EMPTY_DIVE_FILTER);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const dives = useFilteredDives(filter);
  const openDive = useCallback((dive: LocalDive) => openItem(dive.id), [openItem]);

  async function refreshLog(): Promise<void> {
    setIsRefreshing(true);
    void refreshDiveOffers();
    await active.sync.requestRun();
    setIsRefreshing(false);
  }

  const header = (
    <View className="gap-3">
      <SearchBar filter={filter} onChange={setFilter} matchCount={dives.length} />
      {countActiveCriteria(filter) === 0 && (
        <>
          <LogSummary active={active} />
          <LogNotices active={active} />
        </>
      )}
    </View>
  );
  return (
    <>
      {hasDives ? (
        <DiveList
          testID="dive-list"
          dives={dives}
          selectedId={selectedId}
          onOpen={openDive}
          header={header}
          refreshing={isRefreshing}
          onRefresh={refreshLog}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t('search.emptyTitle')}
              hint={t('search.emptyHint')}
            />
          }
        />
      ) : (
        <LoadingState />
      )}
      <FloatingButton
        icon="plus"
        label={t('actions.addDive')}
        onPress={() => router.push(routes.newDive())}
      />
    </>
  );
}
