import type { ColorName } from '../config/tokens';

/** Background classes, each with the foreground colour that is readable on it. */
export const TONES = {
  neutral: { background: 'bg-inset', foreground: 'muted' },
  accent: { background: 'bg-accentTint', foreground: 'accent' },
  success: { background: 'bg-successTint', foreground: 'success' },
  warning: { background: 'bg-warningTint', foreground: 'warning' },
  danger: { background: 'bg-dangerTint', foreground: 'danger' },
  resort: { background: 'bg-resortTint', foreground: 'resort' },
} satisfies Record<string, { background: string; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
