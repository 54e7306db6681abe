import { Asset } from 'expo-asset';

// The system draws Han characters, in the forms of the document's language.
export const FONT_FAMILY = 'Pretendard, sans-serif';

const FONT_FILES = {
  400: require('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2'),
  700: require('pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2'),
};

export function registerFonts(): void {
  for (const [weight, file] of Object.entries(FONT_FILES)) {
    const source = `url("${Asset.fromModule(file).uri}")`;
    document.fonts.add(new FontFace('Pretendard', source, { weight, display: 'swap' }));
  }
}
