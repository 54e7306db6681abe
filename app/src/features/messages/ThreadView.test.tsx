import { ApiError } from '@sumbi/core/contract/errors';
import { messageEndpoints } from '@sumbi/core/messages/endpoints';
import { stubEndpoint } from '@sumbi/test/phone/apiStubs';
import { preloadRoutes, renderRoutes, startStandIn } from '@sumbi/test/phone/renderRoutes';
import { openTestThread, sendTestMessage } from '@sumbi/test/support/messageFixtures';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import './MessageList';

preloadRoutes(['threads/[id]']);

async function openConversation() {
  const standIn = startStandIn();
  const [member, peer] = [standIn.createMember(), standIn.createMember()];
  const threadId = await openTestThread(member, peer);
  await sendTestMessage(peer, threadId, 'Saturday?');
  await renderRoutes(`/threads/${threadId}`, { member });
  // The chat renders no message until it has measured its container.
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 600 } },
  });
  await screen.findByText('Saturday?');
  return { member, peer, threadId };
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

test('an incoming message appears live and is marked as read', async () => {
  const { member, peer, threadId } = await openConversation();
  await sendTestMessage(peer, threadId, 'Boat at eight');

  expect(await screen.findByText('Boat at eight')).toBeOnTheScreen();
  await waitFor(async () => {
    const thread = await member.call(messageEndpoints.getThread, { params: { id: threadId } });
    expect(thread.unreadCount).toBe(0);
  });
});

test('a double tap on Send delivers one message', async () => {
  const { peer, threadId } = await openConversation();
  typeMessage('Count me in');
  const sendButton = screen.getByLabelText('Send');
  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await waitFor(() => expect(screen.getAllByTestId('message')).toHaveLength(2));
  const thread = await peer.call(messageEndpoints.getThread, { params: { id: threadId } });
  expect(thread).toMatchObject({ unreadCount: 1, lastMessage: { text: 'Count me in' } });
});

test('Retry sends a failed message under its first id', async () => {
  await openConversation();
  const sendStub = stubEndpoint(messageEndpoints.sendMessage, () => {
    throw new ApiError('internal_error');
  });
  typeMessage('Count me in');
  fireEvent.press(screen.getByLabelText('Send'));
  fireEvent.press(await screen.findByLabelText('Retry'));

  await waitFor(() => expect(sendStub).toHaveBeenCalledTimes(2));
  expect(sendStub.mock.calls[1]).toEqual(sendStub.mock.calls[0]);
});

test('offline, Send is disabled and the typed text stays', async () => {
  await openConversation();
  typeMessage('From the boat');
  act(() => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('From the boat');
});

test('an overlong message shows the limit and cannot be sent', async () => {
  await openConversation();
  typeMessage('a'.repeat(2001));

  expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});
