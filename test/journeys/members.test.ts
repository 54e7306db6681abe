import { fillPhotoField } from '../support/filePicker';
import { expect, test } from '../support/journey';
import { createTestPost } from '../support/postFixtures';

test('a follow raises a live notification that opens the follower', async ({
  server,
  openDevice,
}) => {
  const mina = await server.createMember({ displayName: 'Mina' });
  const haneul = await server.createMember({ displayName: '김하늘', locale: 'ko' });
  const haneulPage = await openDevice('/profile', { member: haneul });
  await expect(haneulPage.getByRole('button', { name: '팔로워: 0' })).toBeVisible();

  const minaPage = await openDevice(`/members/${haneul.handle}`, { member: mina });
  await minaPage.getByRole('button', { name: 'Follow 김하늘' }).click();
  await minaPage.getByRole('button', { name: 'Followers: 1' }).click();
  await expect(minaPage.getByText(`@${mina.handle}`)).toBeVisible();

  await haneulPage.getByRole('button', { name: /^알림.*1/ }).click();
  await haneulPage.getByRole('button', { name: '읽지 않음: Mina 님이 나를 팔로우해요.' }).click();
  await expect(haneulPage.getByRole('heading', { name: 'Mina', exact: true })).toBeVisible();
  await haneulPage.goBack();
  await expect(
    haneulPage.getByRole('button', { name: /^Mina 님이 나를 팔로우해요/ }),
  ).toBeVisible();
});

test('blocking a member hides their posts until they are unblocked', async ({
  server,
  openDevice,
}) => {
  const viewer = await server.createMember();
  const author = await server.createMember({ displayName: 'Rex' });
  await createTestPost(author, { text: 'A story by Rex' });
  const page = await openDevice(`/members/${author.handle}`, { member: viewer });
  await page.getByRole('tab', { name: 'Posts' }).click();
  await expect(page.getByText('A story by Rex')).toBeVisible();

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Rex?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await expect(page.getByRole('heading', { name: 'You blocked Rex' })).toBeVisible();
  await expect(page.getByText('A story by Rex')).toBeHidden();

  await page.goto('/settings/blocked');
  await page.getByRole('button', { name: 'Unblock Rex' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});

test('a member edits their profile and corrects a taken handle', async ({ server, openDevice }) => {
  const [member, other] = [await server.createMember(), await server.createMember()];
  const page = await openDevice('/profile', { member });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await fillPhotoField(page);
  await page.getByRole('textbox', { name: 'Bio' }).fill('Nudibranch hunter');
  await page.getByRole('textbox', { name: 'Handle' }).fill(other.handle);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('alert').filter({ hasText: /handle/i })).toBeVisible();

  await page.getByRole('textbox', { name: 'Handle' }).fill(`${member.handle}_2`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText(`@${member.handle}_2`)).toBeVisible();
  await expect(page.getByText('Nudibranch hunter')).toBeVisible();
  await expect(page.locator('img[src*="/api/media/"]')).toBeVisible();
});
