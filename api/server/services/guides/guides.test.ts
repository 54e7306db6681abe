import { LOCALES } from '@sumbi/core/contract/fields';
import { GUIDE_CATEGORIES } from '@sumbi/core/guides/article';
import { guideEndpoints } from '@sumbi/core/guides/endpoints';
import { startSuiteServer } from '@sumbi/test/support/apiSuite';
import { expect, test } from 'vitest';
import { loadStarterGuides } from './starterGuides';

const server = await startSuiteServer();

async function listGuides(query, caller = server.guest) {
  return (await caller.call(guideEndpoints.listGuides, { query })).items;
}

test.each(LOCALES)('every category has three articles in %s', async (locale) => {
  for (const category of GUIDE_CATEGORIES) {
    const translated = (await listGuides({ locale, category })).filter(
      (article) => article.locale === locale,
    );
    expect(translated.length).toBeGreaterThanOrEqual(3);
  }
});

test('an article that is missing in the language falls back to English', async () => {
  const fallbacks = (await listGuides({ locale: 'ja' })).filter((article) => article.isFallback);
  expect(fallbacks).toMatchObject([{ slug: 'useful-logbook', locale: 'en' }]);
});

test('a bookmark shows in every language, for its member only', async () => {
  const member = await server.createMember();
  await member.call(guideEndpoints.bookmarkGuide, { params: { slug: 'buoyancy' } });
  const isBookmarked = (article) => article.bookmarked;
  expect((await listGuides({ locale: 'ko' }, member)).filter(isBookmarked)).toMatchObject([
    { slug: 'buoyancy' },
  ]);
  expect(
    (await listGuides({ locale: 'ko' }, await server.createMember())).filter(isBookmarked),
  ).toEqual([]);
});

test('loading the starter guides again changes nothing', async () => {
  const before = await listGuides({});
  await loadStarterGuides(server.db);
  expect(await listGuides({})).toEqual(before);
});
