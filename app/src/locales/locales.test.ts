import { allErrors } from '@sumbi/core/contract/errors';
import { describe, expect, test } from 'vitest';
import { resources as en } from './en';
import { resources as ja } from './ja';
import { resources as ko } from './ko';
import { resources as zh } from './zh';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].sort();
}

const englishTexts = new Map(flattenTexts(en).filter(([key]) => !key.endsWith('_one')));

describe.each(Object.entries({ ko, ja, zh }))('%s', (_locale, resources) => {
  const texts = flattenTexts(resources);

  test('has a text for every English key', () => {
    const translatedKeys = texts.filter(([, text]) => text !== '').map(([key]) => key);
    expect(translatedKeys.sort()).toEqual([...englishTexts.keys()].sort());
  });

  test('uses the placeholders of the English texts', () => {
    for (const [key, text] of texts) {
      expect(listPlaceholders(text), key).toEqual(listPlaceholders(englishTexts.get(key)));
    }
  });
});

test('every API error code has a text', () => {
  const translatedCodes = Object.values(en).flatMap((area) => Object.keys(area.errors ?? {}));
  expect(Object.keys(allErrors).filter((code) => !translatedCodes.includes(code))).toEqual([]);
});
