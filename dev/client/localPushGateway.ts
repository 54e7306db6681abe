import { describeNotification } from '@sumbi/app/src/features/notifications/describeNotification';
import { i18n } from '@sumbi/app/src/locales/i18n';
import { callApi } from '@sumbi/app/src/services/api/api';
import type { PushGateway, PushMessage } from '@sumbi/app/src/services/pushGateway';
import { subscribeToRealtime } from '@sumbi/app/src/services/realtime';
import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import type { Event, default as NotifeeModule } from '@notifee/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

const CHANNEL_ID = 'activity';

/** Raises a system notification for each `notification.new` socket event. */
export function createLocalPushGateway(): PushGateway | undefined {
  // notifee needs a development build: it throws on import in Expo Go and shows nothing on the web.
  if (Platform.OS === 'web' || isRunningInExpoGo()) return undefined;

  const handlers = new Set<(message: PushMessage) => void>();
  let notifeeLoad: Promise<typeof NotifeeModule> | undefined;
  let unsubscribeFromRealtime: (() => void) | undefined;

  function emitMessage(message: PushMessage): void {
    handlers.forEach((handler) => handler(message));
  }

  async function importNotifee(): Promise<typeof NotifeeModule> {
    const { default: notifee, EventType } = await import('@notifee/react-native');
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
      const notificationId = detail.notification?.data?.notificationId;
      if (type === EventType.PRESS && typeof notificationId === 'string') {
        emitMessage({ notificationId, isOpened: true });
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    await notifee.createChannel({ id: CHANNEL_ID, name: i18n.t('menu.notifications') });
    return notifee;
  }

  function loadNotifee(): Promise<typeof NotifeeModule> {
    notifeeLoad ??= importNotifee();
    return notifeeLoad;
  }

  async function raiseNotification(userId: string, notificationId: string): Promise<void> {
    const notifee = await loadNotifee();
    // A newer message can replace the notification before it is fetched.
    const notification = await callApi(
      notificationEndpoints.getNotification,
      { params: { id: notificationId } },
      { asUserId: userId },
    ).catch(() => null);
    if (!notification || notification.read) return;
    await notifee.displayNotification({
      // The messages of one thread share a system notification.
      id: notification.kind === 'message' ? notification.refId : notificationId,
      title: i18n.t('appName'),
      body: describeNotification(notification),
      data: { notificationId },
      android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } },
    });
    emitMessage({ notificationId, isOpened: false });
  }

  return {
    async register(userId) {
      unsubscribeFromRealtime?.();
      unsubscribeFromRealtime = subscribeToRealtime((frame) => {
        if (frame.type === 'notification.new') void raiseNotification(userId, frame.notificationId);
      });
      await (await loadNotifee()).requestPermission();
    },
    async unregister() {
      unsubscribeFromRealtime?.();
      await (await loadNotifee()).cancelAllNotifications();
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

export const localPushGateway = createLocalPushGateway();
