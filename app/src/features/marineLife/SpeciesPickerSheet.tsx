import { marineLifeEndpoints, MAX_SPECIES_PAGE_SIZE } from '@sumbi/core/marineLife/endpoints';
import type { Observation } from '@sumbi/core/marineLife/observation';
import { buildSpeciesIndex, rankSpecies } from '@sumbi/core/marineLife/ranking';
import { getSpeciesName } from '@sumbi/core/marineLife/species';
import type { MarineRegion } from '@sumbi/core/places/regions';
import { HOUR_MS } from '@sumbi/core/time/calendar';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { SearchField } from '../../components/fields/SearchField';
import { ItemList } from '../../components/layout/ItemList';
import { ListRow } from '../../components/ListRow';
import { MediaImage, type ImageRef } from '../../components/media/MediaImage';
import { Sheet } from '../../components/Sheet';
import { QueryFallback } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../config/tokens';
import { useLocale } from '../../hooks/useLocale';
import { fetchAllPages } from '../../lib/fetchAllPages';
import { callApi } from '../../services/api/api';

const PHOTO_STYLE = { width: 64, height: 48, borderRadius: radii.control };

export type Identification = Pick<Observation, 'species' | 'candidateLabel'>;

interface CandidateListProps {
  region: MarineRegion | null;
  /** The observation's photo, which the sheet would otherwise cover. */
  photo: ImageRef | null;
  onSelect(identification: Identification): void;
}

function CandidateList({ region, photo, onSelect }: CandidateListProps): ReactElement {
  const { t } = useTranslation('marineLife');
  const locale = useLocale();
  const [searchText, setSearchText] = useState('');
  const rankedText = useDeferredValue(searchText);
  const index = useQuery({
    queryKey: ['species'],
    queryFn: () =>
      fetchAllPages((cursor) =>
        callApi(marineLifeEndpoints.listSpecies, {
          query: { cursor, limit: MAX_SPECIES_PAGE_SIZE },
        }),
      ),
    select: buildSpeciesIndex,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
  const candidates = useMemo(
    () => rankSpecies(index.data ?? [], rankedText, region),
    [index.data, rankedText, region],
  );
  const ownLabel = searchText.trim();
  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={searchText}
        onChange={setSearchText}
        className="mx-4"
      />
      <View className="flex-row items-center gap-3 px-5 py-2">
        {photo && (
          <MediaImage isPrivate media={photo} width={PHOTO_STYLE.width} style={PHOTO_STYLE} />
        )}
        <Text variant="caption" className="flex-1">
          {t(region ? 'picker.rankedByRegion' : 'picker.chooseSiteHint')}
        </Text>
      </View>
      <ItemList
        flush
        data={candidates}
        getKey={(species) => species.id}
        ListEmptyComponent={index.data ? null : <QueryFallback query={index} />}
        header={
          ownLabel !== '' && (
            <ListRow
              icon="pencil-outline"
              title={t('picker.useOwnLabel', { label: ownLabel })}
              onPress={() => onSelect({ species: null, candidateLabel: ownLabel })}
            />
          )
        }
        renderItem={(species) => (
          <Touchable
            onPress={() => onSelect({ species, candidateLabel: getSpeciesName(species, locale) })}
            className="min-h-14 flex-row items-center gap-3 px-5 py-2"
          >
            <View className="flex-1">
              <Text variant="strong">{getSpeciesName(species, locale)}</Text>
              <Text variant="caption" className="italic">
                {species.scientificName}
              </Text>
            </View>
            {region && species.regions.includes(region) && (
              <Badge tone="success" label={t('picker.inRegion')} />
            )}
          </Touchable>
        )}
      />
    </>
  );
}

interface SpeciesPickerSheetProps extends CandidateListProps {
  visible: boolean;
  onClose(): void;
}

export function SpeciesPickerSheet({
  visible,
  onClose,
  ...listProps
}: SpeciesPickerSheetProps): ReactElement {
  const { t } = useTranslation('marineLife');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('form.chooseSpecies')} contentLayout="fill">
      <CandidateList {...listProps} />
    </Sheet>
  );
}
