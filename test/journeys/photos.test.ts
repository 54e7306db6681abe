import { postEndpoints } from '@sumbi/core/posts/endpoints';
import sharp from 'sharp';
import { expect, test } from '../support/journey';
import { createTestImage, uploadTestImage } from '../support/mediaFixtures';
import { chooseLibraryFiles } from '../support/mediaGestures';
import { createTestPost } from '../support/postFixtures';

test('a large sideways photo is posted upright and resized', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const buffer = await sharp(await createTestImage({ width: 2560, height: 320 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const page = await openDevice('/compose', { member });
  await page.getByRole('button', { name: 'Add photos or videos' }).click();
  await chooseLibraryFiles(page, { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect
    .poll(() => member.call(postEndpoints.listPosts, { query: { authorId: member.id } }))
    .toMatchObject({ items: [{ media: [{ width: 256, height: 2048 }] }] });
});

test('the author of a hidden post pages and zooms its photos', async ({ server, openDevice }) => {
  const member = await server.createMember();
  const mediaKeys = [(await uploadTestImage(member)).key, (await uploadTestImage(member)).key];
  const post = await createTestPost(member, {
    type: 'photo',
    mediaKeys,
    altTexts: ['A turtle', 'A manta'],
  });
  await server.db
    .updateTable('posts')
    .set({ status: 'hidden' })
    .where('id', '=', post.id)
    .execute();
  const page = await openDevice(`/posts/${post.id}`, { member });
  await page.getByRole('button', { name: 'A turtle' }).click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.locator('img[alt="A turtle"][src*="signature"]')).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 8 });
  await page.mouse.up();
  const photo = viewer.locator('img[alt="A manta"][src*="signature"]');
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(700);
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});
