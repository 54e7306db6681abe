import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SplitView } from '../../components/layout/SplitView';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { DiveDetail } from '../../features/logbook/detail/DiveDetail';
import { EmptyLog } from '../../features/logbook/list/EmptyLog';
import { LogList } from '../../features/logbook/list/LogList';
import { LogNotices } from '../../features/logbook/list/LogNotices';
import { LogOptionsButton } from '../../features/logbook/list/LogOptionsButton';
import { LogbookGate } from '../../features/logbook/LogbookGate';
import type { ActiveLogbook } from '../../features/logbook/sync/activeLogbook';
import { useIsFirstSyncPending } from '../../features/logbook/useLogbook';
import { TabScreen } from '../../features/shell/TabScreen';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { useCurrentUser } from '../../stores/sessionStore';

function LogContent({ active }: { active: ActiveLogbook }): ReactElement {
  const { t } = useTranslation('logbook');
  const selection = useSplitSelection(routes.dive);
  const isEmpty = useStore(active.logbook.store, (state) => state.orderedDives.length === 0);
  const isFirstSyncPending = useIsFirstSyncPending(active);
  if (isEmpty && !isFirstSyncPending) {
    return (
      <ScrollContent>
        <LogNotices active={active} />
        <EmptyLog />
      </ScrollContent>
    );
  }
  return (
    <SplitView
      selection={selection}
      list={<LogList active={active} selection={selection} />}
      renderDetail={(id) => <DiveDetail active={active} id={id} onDeleted={selection.closeItem} />}
      placeholder={
        <EmptyState
          icon="notebook-outline"
          title={t('picker.title')}
          hint={t('detail.placeholderHint')}
        />
      }
    />
  );
}

export default function LogScreen(): ReactElement {
  const user = useCurrentUser();
  return (
    <TabScreen destination="log" action={user && <LogOptionsButton />}>
      <LogbookGate>{(active) => <LogContent active={active} />}</LogbookGate>
    </TabScreen>
  );
}
