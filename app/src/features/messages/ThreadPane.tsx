import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ThreadAvatar } from './ThreadAvatar';
import { ThreadMenu } from './ThreadMenu';
import { useThread } from './threadQueries';
import { ThreadView } from './ThreadView';
import { useThreadLabels } from './useThreadLabels';

interface ThreadPaneProps {
  viewerId: string;
  threadId: string;
  onClose(): void;
}

/** A thread with its own title bar, beside the thread list. */
export function ThreadPane({ viewerId, threadId, onClose }: ThreadPaneProps): ReactElement {
  const thread = useThread(threadId).data;
  const labels = useThreadLabels(thread);
  return (
    <>
      {thread && (
        <View className="border-b border-border bg-bar">
          <ListRow
            {...labels}
            leading={<ThreadAvatar thread={thread} size={40} />}
            trailing={<ThreadMenu thread={thread} onClose={onClose} />}
          />
        </View>
      )}
      <ThreadView viewerId={viewerId} threadId={threadId} />
    </>
  );
}
