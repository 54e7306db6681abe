import type { GuideCategory } from '@sumbi/core/guides/article';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SplitView } from '../../components/layout/SplitView';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { CategoryTabs } from '../../features/guides/CategoryTabs';
import { GuideCard } from '../../features/guides/GuideCard';
import { useGuides } from '../../features/guides/guideQueries';
import { GuideReader } from '../../features/guides/GuideReader';
import { TabScreen } from '../../features/shell/TabScreen';
import { useSplitSelection } from '../../hooks/useSplitSelection';

export default function GuidesScreen(): ReactElement {
  const { t } = useTranslation('guides');
  const guides = useGuides();
  const selection = useSplitSelection(routes.guide);
  const [chosenCategory, setChosenCategory] = useState<GuideCategory>();
  const selectedArticle = guides.data?.find((article) => article.slug === selection.selectedId);
  const category = chosenCategory ?? selectedArticle?.category ?? 'safety';
  const list = (
    <ScrollContent>
      <CategoryTabs value={category} onChange={setChosenCategory} />
      <QueryContent query={guides}>
        {(articles) =>
          articles
            .filter((article) => article.category === category)
            .map((article) => (
              <GuideCard
                key={article.slug}
                article={article}
                selected={article.slug === selection.selectedId}
                onPress={() => selection.openItem(article.slug)}
              />
            ))
        }
      </QueryContent>
    </ScrollContent>
  );
  return (
    <TabScreen destination="guides">
      <SplitView
        selection={selection}
        list={list}
        renderDetail={(slug) => <GuideReader slug={slug} />}
        placeholder={
          <EmptyState
            icon="book-open-page-variant-outline"
            title={t('chooseTitle')}
            hint={t('chooseHint')}
          />
        }
      />
    </TabScreen>
  );
}
