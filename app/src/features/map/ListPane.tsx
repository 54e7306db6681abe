import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { Notice } from '../../components/Notice';
import { locateUser } from '../places/userPosition';
import { FilterPills } from './FilterPills';
import { MapItemList, type MapItemListProps } from './MapItemList';
import { SourceCredits } from './MapLegend';

interface ListPaneProps extends MapItemListProps {
  hasMap: boolean;
  preview?: ReactElement;
}

/** The filters and the list as a column beside the map, or as the whole screen without one. */
export function ListPane({ hasMap, preview, ...listProps }: ListPaneProps): ReactElement {
  const { t } = useTranslation(['map', 'places']);
  const { filter, setFilter } = listProps.explorer;
  const header = (
    <View className="gap-1 px-4">
      <FilterPills filter={filter} onChange={setFilter} />
      {!hasMap && (
        <>
          <Notice
            message={t('unavailable')}
            action={{ label: t('locateMe'), onPress: locateUser }}
          />
          <SourceCredits />
        </>
      )}
    </View>
  );
  return (
    <View
      className={hasMap ? 'w-[40%] max-w-[400px] border-r border-border bg-card' : 'flex-1 bg-card'}
    >
      <TabBarRow>
        <SearchField
          label={t('places:nameFilter')}
          value={filter.query}
          onChange={(query) => setFilter({ ...filter, query })}
        />
      </TabBarRow>
      <MapItemList {...listProps} header={header} />
      {preview && <View className="shrink p-2">{preview}</View>}
    </View>
  );
}
