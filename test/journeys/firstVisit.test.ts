import type { Page } from '@playwright/test';
import { bookingEndpoints } from '@sumbi/core/bookings/endpoints';
import { memberEndpoints } from '@sumbi/core/members/endpoints';
import { postEndpoints } from '@sumbi/core/posts/endpoints';
import { createTestEmail, TEST_PASSWORD } from '../support/accountFixtures';
import { createBookingScenario } from '../support/bookingFixtures';
import { pressCalendarDay } from '../support/bookingPages';
import { addComposePhotos } from '../support/composeActions';
import { fillField, getButton } from '../support/controls';
import { expect, test } from '../support/journey';
import { createTestImage, getTestClipPath } from '../support/mediaFixtures';
import { chooseLibraryFiles } from '../support/mediaGestures';
import { createTestPost } from '../support/postFixtures';

const PICKER_LABELS = { add: '写真・動画を追加', library: 'ライブラリから選ぶ' };
const DARK_CARD_COLOR = 'rgb(15, 27, 42)';
const PHOTO_WIDTHS = [300, 310, 320, 330, 340, 350, 360, 370, 380, 390];

/** Aborts the file uploads with the 1-based `attemptNumbers`. Returns the keys of all attempts. */
async function failUploads(page: Page, attemptNumbers: number[]): Promise<string[]> {
  const attemptedKeys: string[] = [];
  await page.route('**/api/media/*', (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    attemptedKeys.push(route.request().url().split('/').at(-1)!);
    return attemptNumbers.includes(attemptedKeys.length) ? route.abort() : route.continue();
  });
  return attemptedKeys;
}

test('in Japanese and dark, a guest joins, posts over a failing connection and books', async ({
  server,
  openDevice,
}) => {
  const { resortId, operator, getDate } = await createBookingScenario(server, {
    name: 'あおぞらダイバーズ',
    lat: 27.09,
    lng: 142.19,
  });
  const likedPost = await createTestPost(operator, { text: '今朝はマンタに会えました' });
  const handle = `umi_${crypto.randomUUID().slice(0, 8)}`;
  const page = await openDevice('/', { locale: 'ja-JP', colorScheme: 'dark' });
  const getPost = (text: string) => page.getByRole('article').filter({ hasText: text });

  async function listOwnPosts() {
    const { id } = await server.guest.call(memberEndpoints.getMemberProfile, {
      params: { handle },
    });
    return (await server.guest.call(postEndpoints.listPosts, { query: { authorId: id } })).items;
  }

  await test.step('browse as a guest', async () => {
    await getButton(getPost(likedPost.text), 'コメント').click();
    await expect(getButton(page, 'ログインしてコメント')).toBeVisible();
    await expect(getPost(likedPost.text)).toHaveCSS('background-color', DARK_CARD_COLOR);
    await getButton(page, '戻る').click();
  });

  await test.step('sign up on the first like', async () => {
    await getButton(getPost(likedPost.text), 'いいね').click();
    await page.getByRole('tab', { name: '新規登録' }).click();
    await fillField(page, 'メールアドレス', createTestEmail());
    await fillField(page, 'パスワード', TEST_PASSWORD);
    await getButton(page, '新規登録').click();
    await fillField(page, '表示名', '佐藤うみ');
    await fillField(page, 'ユーザーID', handle);
    await getButton(page, 'はじめる').click();
    await expect(getButton(getPost(likedPost.text), 'いいねを取り消す、いいね1件')).toBeVisible();
    await expect
      .poll(() => server.guest.call(postEndpoints.getPost, { params: { id: likedPost.id } }))
      .toMatchObject({ likeCount: 1 });
  });

  await test.step('post ten photos', async () => {
    const attemptedKeys = await failUploads(page, [4, 9]);
    const photos = await Promise.all(PHOTO_WIDTHS.map((width) => createTestImage({ width })));
    await getButton(page, '新規投稿').click();
    await addComposePhotos(page, photos, PICKER_LABELS);
    await fillField(page, '本文', '小笠原の10枚');
    await getButton(page, '投稿する').click();
    await expect(page.getByText('10件中3件はアップロード済みです。')).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText('接続が戻ったら投稿できます。')).toBeVisible();
    await expect(getButton(page, '再試行')).toBeDisabled();
    await page.context().setOffline(false);
    await getButton(page, '再試行').click();
    await expect(page.getByText('10件中7件はアップロード済みです。')).toBeVisible();

    await getButton(page, '戻る').click();
    await getButton(page, '下書きを開く').click();
    await getButton(page, '再試行').click();
    await expect(getPost('小笠原の10枚').getByText('1 / 10')).toBeInViewport();
    await expect(getButton(page, '下書きを開く')).toBeHidden();
    expect(await listOwnPosts()).toMatchObject([
      { media: PHOTO_WIDTHS.map((width) => ({ width })) },
    ]);
    expect(attemptedKeys).toHaveLength(PHOTO_WIDTHS.length + 2);
  });

  await test.step('post a reel', async () => {
    const attemptedKeys = await failUploads(page, [1]);
    // The server commits the post, and its response is lost.
    await page.route('**/api/posts', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
    });
    await getButton(page, '新規投稿').click();
    await getButton(page, PICKER_LABELS.add).click();
    await chooseLibraryFiles(page, getTestClipPath('silent.mp4'), PICKER_LABELS.library);
    await expect(getButton(page, '動画1')).toBeVisible();
    await fillField(page, '本文', 'イルカと泳ぎました');
    await getButton(page, '投稿する').click();
    await getButton(page, '再試行').click();
    await expect.poll(listOwnPosts).toHaveLength(2);
    await expect(getButton(page, '再試行')).toBeVisible();
    await page.unroute('**/api/posts');
    await getButton(page, '再試行').click();

    await getButton(getPost('イルカと泳ぎました'), 'リールで見る').click();
    await expect(page.getByRole('slider')).toBeVisible();
    await getButton(page, '戻る').click();
    expect(await listOwnPosts()).toMatchObject([{ type: 'video' }, { type: 'photo' }]);
    expect(attemptedKeys).toHaveLength(2);
  });

  await test.step('book from the map', async () => {
    await page.getByRole('tab', { name: 'マップ' }).click();
    await page.getByRole('searchbox').fill('あおぞら');
    await getButton(page.getByTestId('place-list'), /あおぞらダイバーズ/).click();
    await getButton(page, '予約する').click();
    await pressCalendarDay(page, getDate(1), getDate(0), '次の月');
    await getButton(page, 'リクエストを送る').click();
    await expect(page.getByTestId('booking-summary')).toContainText('リクエスト中');
    const id = new URL(page.url()).pathname.split('/').at(-1)!;
    expect(await operator.call(bookingEndpoints.getBooking, { params: { id } })).toMatchObject({
      resortId,
      startDate: getDate(1),
      guest: { handle },
    });
  });
});
