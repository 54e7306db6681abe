import { expect, test } from '../support/journey';
import { openTestThread, sendTestMessage } from '../support/messageFixtures';

test('a reported message is hidden, its author is told, and it is restored', async ({
  server,
  openDevice,
}) => {
  const [author, recipient] = [await server.createMember(), await server.createMember()];
  const moderator = await server.createMember({ isModerator: true });
  const threadId = await openTestThread(author, recipient);
  const text = `Cheap fins from ${author.handle}`;
  await sendTestMessage(author, threadId, text);

  const recipientPage = await openDevice(`/threads/${threadId}`, { member: recipient });
  await recipientPage.getByRole('button', { name: 'Conversation options' }).click();
  await recipientPage.getByRole('button', { name: 'Report a message' }).click();
  await recipientPage.getByRole('button', { name: 'Report this message' }).click();
  await recipientPage.getByRole('radio', { name: 'Spam' }).click();
  await recipientPage.getByRole('button', { name: 'Send report' }).click();
  await expect(recipientPage.getByText('Thanks. Your report was sent.')).toBeVisible();

  const moderatorPage = await openDevice('/moderation', { member: moderator });
  const caseCard = moderatorPage.getByTestId('report-case').filter({ hasText: text });
  await caseCard.getByRole('button', { name: 'Hide' }).click();
  await expect(caseCard).toBeHidden();
  await expect(recipientPage.getByTestId('message')).toContainText('Hidden by a moderator');

  const authorPage = await openDevice('/notifications', { member: author });
  await authorPage.getByText('A moderator hid one of your messages.').click();
  await expect(authorPage.getByTestId('message')).toContainText('Hidden by a moderator');

  await moderatorPage.getByRole('radio', { name: 'Decided' }).click();
  await expect(caseCard).toContainText(`Hidden by ${moderator.handle}`);
  await caseCard.getByRole('button', { name: 'Restore' }).click();
  await expect(caseCard).toContainText(`Restored by ${moderator.handle}`);
  await expect(authorPage.getByTestId('message')).toContainText(text);
});

test('closing a report with typed details asks first', async ({ server, openDevice }) => {
  const { handle } = await server.createMember();
  const page = await openDevice(`/members/${handle}`, { member: await server.createMember() });
  await page.getByRole('button', { name: 'options' }).click();
  await page.getByRole('button', { name: 'Report member' }).click();
  const detailsField = page.getByRole('textbox', { name: 'Details' });
  await detailsField.fill('Sells fake cards');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(detailsField).toHaveValue('Sells fake cards');
});
