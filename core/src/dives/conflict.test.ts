import { expect, test } from 'vitest';
import { canKeepBoth, getDefaultChoices, listDifferences, mergeFields } from './conflict';
import { diveFieldsSchema, MAX_NOTES_LENGTH } from './dive';

const base = diveFieldsSchema.parse({ date: '2026-03-01', bottomMin: 45, maxDepthM: 18 });

test('the default choices keep the edits of both sides', () => {
  const local = { ...base, notes: 'Octopus' };
  const server = { ...base, buddyName: 'Haneul' };
  const choices = getDefaultChoices(listDifferences(local, server, base));
  expect(mergeFields(local, server, choices)).toEqual({ ...local, buddyName: 'Haneul' });
});

test('a field that both sides changed has no default', () => {
  const differences = listDifferences({ ...base, maxDepthM: 19 }, { ...base, maxDepthM: 20 }, base);
  expect(getDefaultChoices(differences)).toEqual({});
});

test('without a base, every difference counts as changed by both', () => {
  expect(listDifferences(base, { ...base, rating: 5 }, null)).toEqual([
    { group: 'rating', changedBy: 'both' },
  ]);
});

test('a position is never mixed from two sides', () => {
  const located = { ...base, lat: 1, lng: 1 };
  expect(listDifferences({ ...located, lat: 2 }, { ...located, lng: 2 }, located)).toEqual([
    { group: 'position', changedBy: 'both' },
  ]);
});

test('keeping both notes joins them', () => {
  const merged = mergeFields({ ...base, notes: 'A' }, { ...base, notes: 'B' }, { notes: 'both' });
  expect(merged.notes).toBe('A\n\nB');
});

test('keeping both photo lists holds a shared photo once', () => {
  const local = { ...base, media: [{ key: 'shared' }, { key: 'local' }] };
  const server = { ...base, media: [{ key: 'shared' }, { key: 'server' }] };
  const { media } = mergeFields(local, server, { media: 'both' });
  expect(media.map((photo) => photo.key)).toEqual(['shared', 'local', 'server']);
});

test('notes that would exceed the limit cannot be joined', () => {
  const local = { ...base, notes: 'a'.repeat(MAX_NOTES_LENGTH) };
  expect(canKeepBoth('notes', local, { ...base, notes: 'b' })).toBe(false);
});
