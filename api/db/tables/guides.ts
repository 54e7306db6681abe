import type { Locale } from '@sumbi/core/contract/fields';
import type { GuideCategory } from '@sumbi/core/guides/article';
import type { Generated } from 'kysely';
import type { DefaultTimestamp } from '../columns';

export interface GuideTables {
  guides: { slug: string; category: GuideCategory; sequenceNo: number };
  guideArticles: {
    id: Generated<string>;
    slug: string;
    locale: Locale;
    title: string;
    summary: string;
    body: string;
    updatedAt: DefaultTimestamp;
  };
  guideBookmarks: { userId: string; slug: string };
}
