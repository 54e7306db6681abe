import { VIEWPORTS } from '../support/browser';
import { expect, test } from '../support/journey';
import { createTestImage } from '../support/mediaFixtures';
import { chooseLibraryFiles } from '../support/mediaGestures';
import { openTestThread, sendTestMessage } from '../support/messageFixtures';

const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
const getSendButton = (page) => page.getByRole('button', { name: 'Send', exact: true });

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await getSendButton(page).click();
}

/** `expectedTexts` is oldest first. The list is inverted, so the document holds them newest first. */
async function expectMessages(page, expectedTexts) {
  const patterns = expectedTexts.map((text) => new RegExp(`^${text}`)).reverse();
  await expect(page.getByTestId('message')).toHaveText(patterns);
  await expect(page.getByTestId('outgoing-message')).toHaveCount(0);
}

async function createConversation(server) {
  const mina = await server.createMember({ displayName: 'Mina' });
  const freya = await server.createMember({ displayName: 'Freya' });
  return { mina, freya, threadId: await openTestThread(mina, freya) };
}

/** Routes the page's socket through a link that the test can cut. It applies from the next load. */
async function interceptSocket(page) {
  let isConnected = true;
  let currentSocket;
  await page.routeWebSocket(/realtime/, (socket) => {
    currentSocket = socket;
    return isConnected ? socket.connectToServer() : socket.close();
  });
  return {
    async dropSocket() {
      isConnected = false;
      await currentSocket.close();
    },
    allowReconnect() {
      isConnected = true;
    },
  };
}

test('two members keep talking across a dropped socket', async ({ server, openDevice }) => {
  const { mina, freya } = await createConversation(server);
  const freyaPage = await openDevice('/api/health', { member: freya, viewport: VIEWPORTS.tablet });
  const { dropSocket, allowReconnect } = await interceptSocket(freyaPage);
  await freyaPage.goto('/messages');
  await expect(freyaPage.getByText('No messages yet')).toBeVisible();

  const minaPage = await openDevice(`/members/${freya.handle}`, { member: mina });
  await minaPage.getByRole('button', { name: 'Message', exact: true }).click();
  await sendText(minaPage, 'Munseom on Saturday');
  await freyaPage.getByRole('button', { name: 'Mina, 1 unread: Munseom on Saturday' }).click();
  await expect(freyaPage.getByRole('button', { name: 'Mina: Munseom on Saturday' })).toBeVisible();

  await dropSocket();
  await sendText(minaPage, 'Boat at eight');
  await sendText(minaPage, 'Bring a hood');
  const minaTexts = ['Munseom on Saturday', 'Boat at eight', 'Bring a hood'];
  await expectMessages(minaPage, minaTexts);
  await expectMessages(freyaPage, ['Munseom on Saturday']);

  allowReconnect();
  await expectMessages(freyaPage, minaTexts);
  await sendText(freyaPage, 'See you there');
  await expectMessages(minaPage, [...minaTexts, 'See you there']);
  await expectMessages(freyaPage, [...minaTexts, 'See you there']);
});

test('a failed photo message survives a restart and is delivered once', async ({
  server,
  openDevice,
}) => {
  const { mina, threadId } = await createConversation(server);
  const page = await openDevice(`/threads/${threadId}`, { member: mina });
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const photoFile = {
    name: 'octopus.jpg',
    mimeType: 'image/jpeg',
    buffer: await createTestImage(),
  };
  await chooseLibraryFiles(page, photoFile);
  await expect(page.getByRole('button', { name: 'Remove the photo' })).toBeVisible();
  const sendUrl = '**/api/threads/*/messages';
  await page.route(sendUrl, (route) => route.abort());
  await sendText(page, 'Look at this');
  await expect(page.getByText('Not sent')).toBeVisible();

  await page.reload();
  // This time the server commits the message, and the response is lost.
  await page.route(sendUrl, (route) => route.fetch().then(() => route.abort()));
  await page.getByRole('button', { name: 'Retry' }).click();

  await expectMessages(page, ['Look at this']);
  const photo = page.getByRole('button', { name: 'Open photo' }).locator('img[src*="/api/media/"]');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('Enter while a word is being composed sends nothing', async ({ server, openDevice }) => {
  const { mina, threadId } = await createConversation(server);
  const page = await openDevice(`/threads/${threadId}`, { member: mina });
  const inputMethod = await page.context().newCDPSession(page);
  await getComposer(page).focus();
  await inputMethod.send('Input.imeSetComposition', {
    text: 'うみ',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await inputMethod.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
  await inputMethod.send('Input.insertText', { text: '海' });
  await expect(getComposer(page)).toHaveValue('海');

  await page.keyboard.press('Enter');
  await expectMessages(page, ['海']);
});

test('a thread loads earlier messages, and keeps the draft while offline', async ({
  server,
  openDevice,
}) => {
  const { mina, freya, threadId } = await createConversation(server);
  for (let sequence = 1; sequence <= 45; sequence += 1) {
    await sendTestMessage(freya, threadId, `Note ${sequence}.`);
  }
  const page = await openDevice(`/threads/${threadId}`, { member: mina });
  await page.getByText('Note 45.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Note 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await getComposer(page).fill('From the boat');
  await page.context().setOffline(true);
  await expect(getSendButton(page)).toBeDisabled();
  await page.context().setOffline(false);
  await getSendButton(page).click();
  await expect(page.getByTestId('message').getByText('From the boat')).toBeInViewport();
});
