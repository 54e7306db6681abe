import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState } from '../../components/states/EmptyState';
import { PopularTags } from '../../features/search/PopularTags';
import { SEARCH_TABS, SearchResults, type SearchTab } from '../../features/search/SearchResults';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const params = useLocalSearchParams<{ q?: string; tab?: string }>();
  const [text, setText] = useState(String(params.q ?? ''));
  const [tab, setTab] = useState(SEARCH_TABS.find((name) => name === params.tab) ?? 'posts');
  const query = useDebouncedValue(text.trim());

  function showTagPosts(tagQuery: string): void {
    Keyboard.dismiss();
    setText(tagQuery);
    setTab('posts');
  }

  return (
    <Screen title={t('common:actions.search')}>
      <TabBarRow>
        <SearchField
          label={t('search.placeholder')}
          value={text}
          onChange={setText}
          autoFocus={!params.q}
        />
        {query !== '' && (
          <SegmentedTabs<SearchTab>
            options={SEARCH_TABS.map((value) => ({ value, label: t(`search.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
            className="mb-1 mt-2"
          />
        )}
      </TabBarRow>
      {query === '' ? (
        <ScrollContent>
          <EmptyState icon="magnify" title={t('search.startTitle')} hint={t('search.startHint')}>
            <PopularTags onSelect={showTagPosts} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <SearchResults
          tab={tab}
          query={query}
          emptyState={{
            icon: 'magnify',
            title: t('search.emptyTitle', { query }),
            hint: t('search.emptyHint'),
          }}
          onSelectTag={showTagPosts}
        />
      )}
    </Screen>
  );
}
