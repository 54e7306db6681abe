import { countActiveCriteria, EMPTY_DIVE_FILTER, type DiveFilter } from '@sumbi/core/dives/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../../components/fields/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { FilterSheet } from './FilterSheet';

interface SearchBarProps {
  filter: DiveFilter;
  onChange(filter: DiveFilter): void;
  matchCount: number;
}

export function SearchBar({ filter, onChange, matchCount }: SearchBarProps): ReactElement {
  const { t } = useTranslation('logbook');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveCriteria({ ...filter, text: '' });
  return (
    <>
      <View className="-mr-1 flex-row items-center gap-1">
        <SearchField
          label={t('search.label')}
          value={filter.text}
          onChange={(text) => onChange({ ...filter, text })}
          className="flex-1"
        />
        <IconButton
          variant="outlined"
          icon="filter-variant"
          label={
            filterCount > 0 ? t('filters.withCount', { count: filterCount }) : t('filters.title')
          }
          badgeCount={filterCount}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {countActiveCriteria(filter) > 0 && (
        <Notice
          icon="filter-variant"
          message={t('search.matchCount', { count: matchCount })}
          action={{ label: t('search.showAll'), onPress: () => onChange(EMPTY_DIVE_FILTER) }}
        />
      )}
      <FilterSheet
        visible={isSheetOpen}
        filter={filter}
        onApply={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
