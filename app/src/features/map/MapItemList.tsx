import type { FlashListRef } from '@shopify/flash-list';
import type { Position } from '@sumbi/core/places/distance';
import { EMPTY_PLACE_FILTER, isFilterActive, type MapItem } from '@sumbi/core/places/mapItems';
import { listNearestItems } from '@sumbi/core/places/quadtree';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemList } from '../../components/layout/ItemList';
import { LoadingState } from '../../components/states/LoadingState';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { CatalogueEmptyState } from '../places/CatalogueEmptyState';
import { useIsCatalogueLoaded } from '../places/sync/catalogue';
import { useUserPositionStore } from '../places/userPosition';
import { MapItemRow } from './MapItemRow';
import type { MapExplorer, MapListing } from './useMapExplorer';

const PAGE_SIZE = 40;

export interface MapItemListProps {
  explorer: MapExplorer;
  mapCenter: Position;
  header?: ReactNode;
  onSelect(item: MapItem): void;
}

function getItemId(item: MapItem): string {
  return item.id;
}

export function useListingTitle({ isPending, isWorldwide, itemCount }: MapListing): string {
  const { t } = useTranslation('map');
  const total = useFormatters().formatNumber(itemCount);
  const isLoaded = useIsCatalogueLoaded();
  if (!isLoaded || isPending) return t('list.notLoaded');
  return t(isWorldwide ? 'list.matches' : 'list.inView', { count: itemCount, total });
}

/** The listed items by distance from the user, or from the centre of the map until they are located. */
export function MapItemList({
  explorer,
  mapCenter,
  header,
  onSelect,
}: MapItemListProps): ReactElement {
  const { t } = useTranslation('map');
  const { listing, filter, setFilter } = explorer;
  const title = useListingTitle(listing);
  const userPosition = useUserPositionStore((state) => state.position);
  const origin = userPosition ?? mapCenter;
  const listRef = useRef<FlashListRef<MapItem>>(null);

  // Only the rows that the user has scrolled to are sorted. A new listing starts with one page.
  const [paging, setPaging] = useState({ listing, limit: PAGE_SIZE });
  const limit = paging.listing === listing ? paging.limit : PAGE_SIZE;
  const items = useMemo(
    () => listNearestItems(listing.index, { view: listing.bounds, origin, limit }),
    [listing, origin, limit],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing]);

  const renderItem = useCallback(
    (item: MapItem) => <MapItemRow item={item} origin={origin} onPress={onSelect} />,
    [origin, onSelect],
  );

  function loadMore(): void {
    if (limit < listing.itemCount) setPaging({ listing, limit: limit * 2 });
  }

  const isFiltered = isFilterActive(filter);
  return (
    <View testID="place-list" className="flex-1">
      <ItemList
        ref={listRef}
        flush
        data={items}
        getKey={getItemId}
        renderItem={renderItem}
        onEndReached={loadMore}
        header={
          <>
            {header}
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-4 pb-1 pt-2">
              <Text variant="label" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text variant="caption">{t(userPosition ? 'list.fromMe' : 'list.fromCenter')}</Text>
            </View>
          </>
        }
        ListEmptyComponent={
          listing.isPending ? (
            <LoadingState />
          ) : (
            <CatalogueEmptyState
              icon="map-search-outline"
              title={t('list.emptyTitle')}
              hint={t(isFiltered ? 'list.filteredHint' : 'list.emptyHint')}
              action={
                isFiltered
                  ? {
                      label: t('list.clearFilters'),
                      variant: 'secondary',
                      onPress: () => setFilter(EMPTY_PLACE_FILTER),
                    }
                  : undefined
              }
            />
          )
        }
      />
    </View>
  );
}
