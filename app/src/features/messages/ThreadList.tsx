import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { useThreads } from './threadQueries';
import { ThreadRow } from './ThreadRow';

interface ThreadListProps {
  selection: SplitSelection;
  onNewMessage(): void;
}

export function ThreadList({ selection, onNewMessage }: ThreadListProps): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <PagedList
      query={useThreads()}
      getKey={(thread) => thread.id}
      renderItem={(thread) => (
        <ThreadRow
          thread={thread}
          isSelected={thread.id === selection.selectedId}
          onPress={() => selection.openItem(thread.id)}
        />
      )}
      emptyState={{
        icon: 'message-outline',
        title: t('list.emptyTitle'),
        hint: t('list.emptyHint'),
        action: { label: t('list.findDiver'), onPress: onNewMessage },
      }}
    />
  );
}
