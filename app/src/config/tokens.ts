// The only source of colours, radii and type. Tailwind and Paper both read it.

export const lightColors = {
  page: '#f3f8fd',
  pageTop: '#fbfdff',
  pageBottom: '#eef5fb',
  bar: '#ffffff',
  card: '#ffffff',
  inset: '#f5f9fe',
  border: '#dce8f4',
  inputBorder: '#7b8fa3',
  title: '#0f172a',
  body: '#334155',
  muted: '#4d5d6b',
  accent: '#0d5fa8',
  onAccent: '#ffffff',
  accentTint: '#e8f4ff',
  highlight: '#1198f5',
  success: '#0b6e6d',
  successTint: '#dff6f4',
  warning: '#92400e',
  warningTint: '#fef3d7',
  danger: '#b91c1c',
  dangerTint: '#fee9e9',
  resort: '#c2410c',
  resortTint: '#fff1e6',
  brandStart: '#0d5fa8',
  brandEnd: '#1198f5',
  mapSea: '#cde5f7',
  mapLand: '#f8f7f1',
  mapCoast: '#9dbfda',
  media: '#04090e',
  onMedia: '#ffffff',
  scrim: 'rgba(4, 9, 14, 0.6)',
  shadow: 'rgba(13, 95, 168, 0.07)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  page: '#09141e',
  pageTop: '#08121b',
  pageBottom: '#0b1622',
  bar: '#0b1520',
  card: '#0f1b2a',
  inset: '#162436',
  border: '#2a3e52',
  inputBorder: '#647b93',
  title: '#e2e8f0',
  body: '#c5d4e2',
  muted: '#9fb0c4',
  accent: '#7dd3fc',
  onAccent: '#06243b',
  accentTint: '#1e3a57',
  highlight: '#38bdf8',
  success: '#5eead4',
  successTint: '#113a3c',
  warning: '#fcd34d',
  warningTint: '#3a2e10',
  danger: '#fca5a5',
  dangerTint: '#431c22',
  resort: '#fdba74',
  resortTint: '#402714',
  mapSea: '#0a1c2e',
  mapLand: '#1d2c3b',
  mapCoast: '#38536d',
  shadow: 'rgba(2, 6, 23, 0.26)',
};

export const radii = { control: 14, card: 22, sheet: 28 };

export const typeScale = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const;

/** Text in bars and over media grows only this much, so that the content keeps its room. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const layout = {
  touchTarget: 48,
  gutter: 16,
  contentMaxWidth: 720,
  railMinWindowWidth: 600,
  splitMinWindowWidth: 840,
  /** Bottom padding that keeps a list's last row clear of a floating button. */
  floatingButtonClearance: 96,
  /** Space between a focused field and the keyboard, for the field's error line. */
  focusedFieldMargin: 48,
};
