import { expect, test } from 'vitest';
import { addMessages, appendEarlierPage, mergeNewestPage } from './history';

function createPage(sequences, nextCursor = null) {
  return { items: sequences.map((sequence) => ({ id: `id-${sequence}`, sequence })), nextCursor };
}

test('a message that arrives twice and out of order is listed once, in order', () => {
  const history = addMessages(createPage([3, 1]), createPage([2, 3]).items);
  expect(history).toEqual(createPage([3, 2, 1]));
});

test('an overlapping newest page keeps the earlier messages and their cursor', () => {
  const history = mergeNewestPage(
    createPage([5, 4, 3], 'before-3'),
    createPage([6, 5], 'before-5'),
  );
  expect(history).toEqual(createPage([6, 5, 4, 3], 'before-3'));
});

test('a newest page that predates a sent message does not remove it', () => {
  expect(mergeNewestPage(createPage([3, 2, 1]), createPage([2, 1]))).toEqual(createPage([3, 2, 1]));
});

test('missing more than a page restarts the history instead of leaving a gap', () => {
  const newestPage = createPage([9, 8], 'before-8');
  expect(mergeNewestPage(createPage([2, 1]), newestPage)).toEqual(newestPage);
});

test('an earlier page extends the history', () => {
  const history = appendEarlierPage(createPage([4, 3], 'before-3'), 'before-3', createPage([2, 1]));
  expect(history).toEqual(createPage([4, 3, 2, 1]));
});

test('an earlier page is ignored if the history restarted while it loaded', () => {
  const restarted = createPage([9, 8], 'before-8');
  expect(appendEarlierPage(restarted, 'before-3', createPage([2, 1]))).toEqual(restarted);
});
