import { localeSchema, LOCALES, type Locale } from '@sumbi/core/contract/fields';
import { z } from 'zod';
import { VIEWPORTS } from '../support/browser';

type ViewportName = keyof typeof VIEWPORTS;

export interface Variant {
  name: string;
  viewport: ViewportName;
  theme: 'light' | 'dark';
  locale: Locale;
  fontScale: number;
}

const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];
const THEMES = ['light', 'dark'] as const;
const LARGE_FONT_SCALE = 1.75;

/** Covers every viewport, every language in both themes, and large text. */
export const DEFAULT_VARIANT_NAMES = [
  'phone-light-en',
  'phone-dark-ko',
  'small-light-ja',
  'small-dark-en',
  'foldable-light-zh',
  'landscape-dark-zh',
  'tablet-light-ko',
  'tablet-dark-ja',
  'phone-light-en-large',
];

export const ALL_VARIANT_NAMES = VIEWPORT_NAMES.flatMap((viewport) =>
  THEMES.flatMap((theme) => LOCALES.map((locale) => `${viewport}-${theme}-${locale}`)),
);

export function parseVariant(name: string): Variant {
  const [viewport, theme, locale, textSize] = z
    .tuple([z.enum(VIEWPORT_NAMES), z.enum(THEMES), localeSchema, z.literal('large').optional()])
    .parse(name.split('-'));
  return { name, viewport, theme, locale, fontScale: textSize ? LARGE_FONT_SCALE : 1 };
}
