import { expect, test } from 'vitest';
import { createTextSchema } from './fields';

test('a family emoji counts as one character', () => {
  expect(createTextSchema(2).safeParse('👨‍👩‍👧‍👦👨‍👩‍👧‍👦').success).toBe(true);
});

test('text over the limit is refused', () => {
  expect(createTextSchema(2).safeParse('문섬에').success).toBe(false);
});

test.each(['a\0b', 'a\ud800b'])('text that PostgreSQL cannot store is refused: %j', (text) => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});
