import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { SplitView } from '../../components/layout/SplitView';
import { MemberOnly } from '../../components/MemberOnly';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { MemberPickerSheet } from '../../features/members/MemberPickerSheet';
import { ThreadList } from '../../features/messages/ThreadList';
import { ThreadPane } from '../../features/messages/ThreadPane';
import { useOpenDirectThread } from '../../features/messages/useOpenThread';
import { TabScreen } from '../../features/shell/TabScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { runAsMember } from '../../stores/signInIntentStore';

export default function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const isOnline = useIsOnline();
  const selection = useSplitSelection(routes.thread);
  const { mutate: openThreadWith } = useOpenDirectThread(selection.openItem);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => runAsMember(() => setIsPickerOpen(true));
  return (
    <TabScreen
      destination="messages"
      action={
        <IconButton
          variant="outlined"
          icon="square-edit-outline"
          label={t('list.newMessage')}
          disabled={!isOnline}
          onPress={openPicker}
        />
      }
    >
      <MemberOnly icon="message-outline" hint={t('list.emptyHint')}>
        {(user) => (
          <SplitView
            selection={selection}
            list={<ThreadList selection={selection} onNewMessage={openPicker} />}
            renderDetail={(threadId) => (
              <ThreadPane viewerId={user.id} threadId={threadId} onClose={selection.closeItem} />
            )}
            placeholder={<EmptyState icon="forum-outline" title={t('list.chooseThread')} />}
          />
        )}
      </MemberOnly>
      <MemberPickerSheet
        visible={isPickerOpen}
        title={t('list.newMessage')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(member) => openThreadWith(member.id)}
      />
    </TabScreen>
  );
}
