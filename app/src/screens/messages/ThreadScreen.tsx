import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { routes } from '../../config/routes';
import { ThreadMenu } from '../../features/messages/ThreadMenu';
import { useThread } from '../../features/messages/threadQueries';
import { ThreadView } from '../../features/messages/ThreadView';
import { useThreadLabels } from '../../features/messages/useThreadLabels';
import { goBack } from '../../lib/navigation';

function leaveThread(): void {
  goBack(routes.messages);
}

export default function ThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id).data;
  const labels = useThreadLabels(thread);
  return (
    <Screen
      {...labels}
      actions={thread && <ThreadMenu thread={thread} onClose={leaveThread} />}
      onBack={leaveThread}
    >
      <MemberOnly icon="message-outline">
        {(user) => <ThreadView viewerId={user.id} threadId={id} />}
      </MemberOnly>
    </Screen>
  );
}
