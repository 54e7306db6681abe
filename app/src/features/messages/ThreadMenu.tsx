import type { Thread } from '@sumbi/core/messages/endpoints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { routes } from '../../config/routes';
import { MemberMenu } from '../members/MemberMenu';
import { setReportingThread } from './reportingThreadStore';

interface ThreadMenuProps {
  thread: Thread;
  /** Called after a block, which hides the thread. */
  onClose(): void;
}

export function ThreadMenu({ thread, onClose }: ThreadMenuProps): ReactElement {
  const { t } = useTranslation('messages');
  const { peer, booking } = thread;
  const actions: SheetAction[] = [];
  if (booking) {
    actions.push({
      label: t('menu.viewBooking'),
      icon: 'calendar-check-outline',
      onPress: () => router.push(routes.booking(booking.id)),
    });
  }
  if (peer) {
    actions.push({
      label: t('menu.viewProfile'),
      icon: 'account-outline',
      onPress: () => router.push(routes.member(peer.handle)),
    });
  }
  actions.push({
    label: t('menu.reportMessage'),
    icon: 'message-alert-outline',
    onPress: () => setReportingThread(thread.id),
  });
  return <MemberMenu title={t('menu.title')} member={peer} actions={actions} onBlocked={onClose} />;
}
