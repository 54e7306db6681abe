import { notificationEndpoints } from '@sumbi/core/notifications/endpoints';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { routes } from '../../config/routes';
import { callApi } from '../../services/api/api';
import { useAppServices } from '../../services/appServices';
import type { PushMessage } from '../../services/pushGateway';
import { refreshQueries } from '../../services/refreshQueries';
import { useCurrentUser } from '../../stores/sessionStore';
import { notificationKeys } from './notificationKeys';
import { openNotification } from './openNotification';

async function handlePushMessage({ notificationId: id, isOpened }: PushMessage): Promise<void> {
  if (!isOpened) return refreshQueries(notificationKeys.all);
  try {
    await openNotification(
      await callApi(notificationEndpoints.getNotification, { params: { id } }),
    );
  } catch {
    // The device is offline, or a newer notification has replaced this one.
    router.push(routes.notifications);
  }
}

// The Notifications screen works without system notifications.
function logGatewayFailure(error: unknown): void {
  console.warn('The push gateway failed', error);
}

/** Registers the signed-in member with the entry point's PushGateway, if it has one. */
export function usePushGateway(): void {
  const { pushGateway } = useAppServices();
  const userId = useCurrentUser()?.id;
  useEffect(() => {
    if (!pushGateway || !userId) return;
    const removeHandler = pushGateway.onReceive((message) => void handlePushMessage(message));
    pushGateway.register(userId).catch(logGatewayFailure);
    return () => {
      removeHandler();
      pushGateway.unregister().catch(logGatewayFailure);
    };
  }, [pushGateway, userId]);
}
