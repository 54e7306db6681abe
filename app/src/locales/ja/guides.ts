import type { guides as english } from '../en/guides';
import type { Translation } from '../translation';

export const guides: Translation<typeof english> = {
  categories: {
    safety: '安全',
    equipment: '器材',
    skills: 'スキル',
    marine_environment: '海の環境',
  },
  fallbackBadge: '英語のみ',
  addBookmark: 'ブックマーク',
  removeBookmark: 'ブックマークを解除',
  disclaimer:
    'ガイドは復習のためのものです。講習、ブリーフィング、医師の助言の代わりにはなりません。',
  chooseTitle: '記事を選んでください',
  chooseHint: 'ガイドは端末に保存され、ボートの上でも読めます。',
};
