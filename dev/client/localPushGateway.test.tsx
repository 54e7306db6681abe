import notifee, { EventType } from '@notifee/react-native';
import { clearSession } from '@sumbi/app/src/stores/sessionStore';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { preloadRoutes, renderRoutes, startStandIn } from '@sumbi/test/phone/renderRoutes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { createLocalPushGateway } from './localPushGateway';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

preloadRoutes(['notifications', 'members/[handle]']);

beforeEach(() => jest.clearAllMocks());

/** Opens the app with the gateway, has Freya follow the member, and returns what notifee shows. */
async function raiseFollowNotification(locale = 'en') {
  const standIn = startStandIn();
  const member = standIn.createMember({ locale });
  const freya = standIn.createMember({ displayName: 'Freya', bio: 'Will stop for any octopus' });
  await renderRoutes('/notifications', {
    member,
    services: { pushGateway: createLocalPushGateway() },
  });
  await waitFor(() => expect(notifee.requestPermission).toHaveBeenCalled());
  await freya.call(memberEndpoints.followMember, { params: { id: member.id } });
  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  return notifee.displayNotification.mock.calls[0][0];
}

test("a socket event raises a system notification in the reader's language", async () => {
  expect(await raiseFollowNotification('ja')).toMatchObject({
    body: 'Freyaさんがあなたをフォローしました。',
    android: { channelId: notifee.createChannel.mock.calls[0][0].id },
  });
});

test('pressing the system notification opens its subject', async () => {
  const notification = await raiseFollowNotification();
  const [handleEvent] = notifee.onBackgroundEvent.mock.calls[0];
  await act(() => handleEvent({ type: EventType.PRESS, detail: { notification } }));

  expect(await screen.findByText('Will stop for any octopus')).toBeOnTheScreen();
});

test('signing out removes the system notifications', async () => {
  await raiseFollowNotification();
  await act(() => clearSession('signedOut'));

  await waitFor(() => expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1));
});

test('Expo Go, which lacks the native module, gets no gateway', () => {
  isRunningInExpoGo.mockReturnValueOnce(true);
  expect(createLocalPushGateway()).toBeUndefined();
});
