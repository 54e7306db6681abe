import { PLACE_KINDS } from '@sumbi/core/places/place';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { usePlaces } from '../places/placeStore';
import { PinShape } from './canvas/PinShape';

/** The attribution of every source that has been imported into the catalogue. */
export function SourceCredits(): ReactElement | null {
  const places = usePlaces();
  const credits = useMemo(
    () => [...new Set(places.map((place) => place.credit))].filter(Boolean),
    [places],
  );
  if (credits.length === 0) return null;
  return (
    <Text variant="micro" style={{ fontWeight: '400' }}>
      {credits.join(' · ')}
    </Text>
  );
}

export function MapLegend({ showsDives }: { showsDives: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const kinds = showsDives ? ([...PLACE_KINDS, 'dives'] as const) : PLACE_KINDS;
  return (
    <View className="max-w-full gap-0.5 rounded-2xl border border-border bg-card px-2.5 py-1.5">
      <View className="flex-row flex-wrap gap-x-2.5">
        {kinds.map((kind) => (
          <View key={kind} className="flex-row items-center gap-1">
            <PinShape kind={kind} size={14} />
            <Text variant="micro" color="body">
              {t(`kinds.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
      <SourceCredits />
    </View>
  );
}
