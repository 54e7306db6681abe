import { clsx } from 'clsx';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { FilterPills } from './FilterPills';
import { MapItemList, useListingTitle, type MapItemListProps } from './MapItemList';
import type { MapListing } from './useMapExplorer';

interface ListOverlayProps extends MapItemListProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** The filters floating over the map of a narrow window. While open, the list covers the map. */
export function ListOverlay({
  isOpen,
  onOpenChange,
  ...listProps
}: ListOverlayProps): ReactElement {
  const { t } = useTranslation('places');
  const { filter, setFilter } = listProps.explorer;
  // The filter is deferred too, so the first keystroke never shows the unfiltered list.
  const isFilterApplied = useDeferredValue(isOpen);

  useHardwareBack(() => onOpenChange(false), isOpen);

  function changeQuery(query: string): void {
    setFilter({ ...filter, query });
    if (query !== '') onOpenChange(true);
  }

  return (
    <View
      pointerEvents={isOpen ? 'auto' : 'box-none'}
      className={clsx('z-10 pt-3', isOpen && 'flex-1 bg-card')}
    >
      <SearchField
        label={t('nameFilter')}
        value={filter.query}
        onChange={changeQuery}
        className="mx-4"
      />
      <View pointerEvents="box-none" className="px-4 py-1">
        <FilterPills filter={filter} onChange={setFilter} />
      </View>
      {isOpen && isFilterApplied && <MapItemList {...listProps} />}
    </View>
  );
}

interface ListToggleBarProps {
  listing: MapListing;
  isOpen: boolean;
  onPress(): void;
}

export function ListToggleBar({ listing, isOpen, onPress }: ListToggleBarProps): ReactElement {
  const { t } = useTranslation('map');
  const title = useListingTitle(listing);
  return (
    <Touchable
      aria-expanded={isOpen}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-2.5 border-t border-border bg-card px-4"
    >
      <Icon name={isOpen ? 'map-outline' : 'format-list-bulleted'} size={20} color="accent" />
      <Text variant="strong" className="flex-1">
        {isOpen ? t('list.showMap') : title}
      </Text>
      <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} color="muted" />
    </Touchable>
  );
}
