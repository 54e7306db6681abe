import { diveFieldsSchema } from '@sumbi/core/dives/dive';
import { expect, test } from 'vitest';
import { buildPostContent, convertDive, createEmptyDraft, inferPostType } from './postDraft';

function shareDive(fields, site) {
  const dive = diveFieldsSchema.parse({
    date: '2026-03-01',
    maxDepthM: 18,
    bottomMin: 45,
    ...fields,
  });
  return buildPostContent({
    ...createEmptyDraft('post-id'),
    ...convertDive(dive, undefined, site),
  });
}

test('a dive at a private site shares only the name of the site', () => {
  const site = { id: 'site-id', kind: 'site', name: 'Secret Ledge', names: {}, isPrivate: true };
  expect(shareDive({}, site)).toMatchObject({ siteId: null, placeName: 'Secret Ledge' });
});

test.each(['33.2198, 126.5642', 'N33°13.19 E126°33.85'])(
  'the place name %s is a position and is not shared',
  (placeName) => {
    expect(shareDive({ placeName }).placeName).toBeNull();
  },
);

test.each([
  ['photo', ['image', 'video'], 'video'],
  ['video', ['image'], 'photo'],
  ['video', [], 'video'],
  ['review', ['video'], 'review'],
])('a %s draft with the files %j becomes a %s', (type, kinds, expectedType) => {
  expect(
    inferPostType(
      type,
      kinds.map((kind) => ({ kind })),
    ),
  ).toBe(expectedType);
});
