import { describe, expect, test } from 'vitest';
import { buildPassQrText, formatPassCode, parsePassCode } from './pass';

describe('parsePassCode', () => {
  test.each([buildPassQrText('K7M2QX'), formatPassCode('K7M2QX'), ' k7m 2qx ', 'Ｋ７Ｍ－２ＱＸ'])(
    'reads the code in %j',
    (text) => {
      expect(parsePassCode(text)).toBe('K7M2QX');
    },
  );

  test.each(['', 'K7M2Q', 'https://sumbi.test/K7M2QX', '김하늘'])('finds no code in %j', (text) => {
    expect(parsePassCode(text)).toBeNull();
  });
});
