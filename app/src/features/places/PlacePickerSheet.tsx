import type { PlaceKind, PlaceSummary } from '@sumbi/core/places/place';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/layout/ItemList';
import { Sheet } from '../../components/Sheet';
import { CatalogueEmptyState } from './CatalogueEmptyState';
import { PlaceRow } from './PlaceRow';
import { usePlaceSuggestions } from './usePlaceSuggestions';
import { locateUser, useUserPositionStore } from './userPosition';

interface PlacePickerSheetProps {
  visible: boolean;
  /** Also called after a selection. */
  onClose(): void;
  onSelect(place: PlaceSummary): void;
  /** Both kinds by default. */
  kinds?: readonly PlaceKind[];
  includesPrivate?: boolean;
}

function PlacePicker({
  onClose,
  onSelect,
  kind,
  includesPrivate = false,
}: PlacePickerSheetProps & { kind?: PlaceKind }): ReactElement {
  const { t } = useTranslation('places');
  const [query, setQuery] = useState('');
  const { position, isLocating } = useUserPositionStore();
  const suggestions = usePlaceSuggestions({
    query: useDeferredValue(query),
    kind,
    includesPrivate,
    userPosition: position,
  });

  function selectPlace(place: PlaceSummary): void {
    onSelect(place);
    onClose();
  }

  return (
    <>
      <View className="flex-row items-center gap-1 pb-2 pl-4 pr-2">
        <SearchField label={t('nameFilter')} value={query} onChange={setQuery} className="flex-1" />
        <IconButton
          variant="outlined"
          icon="crosshairs-gps"
          color={position ? 'accent' : 'title'}
          label={t('picker.nearMe')}
          disabled={isLocating}
          onPress={locateUser}
        />
      </View>
      <ItemList
        flush
        data={suggestions}
        getKey={(place) => place.id}
        renderItem={(place) => <PlaceRow place={place} origin={position} onPress={selectPlace} />}
        ListEmptyComponent={
          <CatalogueEmptyState
            icon="map-search-outline"
            title={t('picker.emptyTitle')}
            hint={t('picker.emptyHint')}
          />
        }
      />
    </>
  );
}

/** Picks a site or a resort from the device's catalogue, offline too. */
export function PlacePickerSheet(props: PlacePickerSheetProps): ReactElement {
  const { t } = useTranslation('places');
  const onlyKind = props.kinds?.length === 1 ? props.kinds[0] : undefined;
  return (
    <Sheet
      visible={props.visible}
      title={t(`picker.titles.${onlyKind ?? 'any'}`)}
      onClose={props.onClose}
      contentLayout="fill"
    >
      <PlacePicker {...props} kind={onlyKind} />
    </Sheet>
  );
}
