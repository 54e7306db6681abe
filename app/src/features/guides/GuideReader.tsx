import type { GuideArticle } from '@sumbi/core/guides/article';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingState } from '../../components/states/LoadingState';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from './categoryIcons';
import { useGuides, useToggleBookmark } from './guideQueries';

const GuideMarkdown = lazy(() => import('./GuideMarkdown'));

function Article({ article }: { article: GuideArticle }): ReactElement {
  const { t } = useTranslation('guides');
  const toggleBookmark = useToggleBookmark();
  return (
    <ScrollContent>
      <Card>
        <View className="-my-2 -mr-2 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap gap-2">
            <Badge
              tone="accent"
              icon={CATEGORY_ICONS[article.category]}
              label={t(`categories.${article.category}`)}
            />
            {article.isFallback && (
              <Badge icon="translate" tone="warning" label={t('fallbackBadge')} />
            )}
          </View>
          <IconButton
            icon={article.bookmarked ? 'bookmark' : 'bookmark-outline'}
            color="accent"
            label={t(article.bookmarked ? 'removeBookmark' : 'addBookmark')}
            onPress={() => toggleBookmark(article)}
          />
        </View>
        <Text variant="title" role="heading" aria-level={2}>
          {article.title}
        </Text>
        <Text color="muted" className="border-b border-border pb-3">
          {article.summary}
        </Text>
        <Suspense fallback={<LoadingState />}>
          <GuideMarkdown markdown={article.body} />
        </Suspense>
      </Card>
      <Notice icon="school-outline" message={t('disclaimer')} />
    </ScrollContent>
  );
}

export function GuideReader({ slug }: { slug: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useGuides()}>
      {(articles) => {
        const article = articles.find((candidate) => candidate.slug === slug);
        if (article) return <Article article={article} />;
        return (
          <EmptyState
            icon="book-remove-outline"
            title={t('states.notFoundTitle')}
            hint={t('states.notFoundHint')}
          />
        );
      }}
    </QueryContent>
  );
}
