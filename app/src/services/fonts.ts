export const FONT_FAMILY = 'Pretendard';

/** The expo-font config plugin embeds the fonts in phone builds, so nothing loads at run time. */
export function registerFonts(): void {}
