import type { guides as english } from '../en/guides';
import type { Translation } from '../translation';

export const guides: Translation<typeof english> = {
  categories: {
    safety: '安全',
    equipment: '装备',
    skills: '技巧',
    marine_environment: '海洋环境',
  },
  fallbackBadge: '仅有英文版',
  addBookmark: '加入书签',
  removeBookmark: '移除书签',
  disclaimer: '指南仅供温习，不能代替正规培训、潜水简报或医生的建议。',
  chooseTitle: '选择一篇文章',
  chooseHint: '指南会保存在本机，在船上也能阅读。',
};
