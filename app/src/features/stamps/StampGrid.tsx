import { DEFAULT_CAMERAS } from '@sumbi/core/places/defaultCamera';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ItemList } from '../../components/layout/ItemList';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocale } from '../../hooks/useLocale';
import { usePlace, usePlaces, useWishListIds } from '../places/placeStore';
import { StampSeal } from './StampSeal';
import { buildStampSections, type StampSectionName, type StampSlot } from './stampSlots';

const COLUMN_COUNT = 4;

interface GridRow {
  section: StampSectionName;
  rowIndex: number;
  slots: StampSlot[];
}

function splitIntoRows(sections: Record<StampSectionName, StampSlot[]>): GridRow[] {
  return Object.entries(sections).flatMap(([section, slots]) =>
    Array.from({ length: Math.ceil(slots.length / COLUMN_COUNT) }, (_, rowIndex) => ({
      section: section as StampSectionName,
      rowIndex,
      slots: slots.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
    })),
  );
}

export function StampGrid({ stamps }: { stamps: Stamp[] }): ReactElement {
  const { t } = useTranslation('stamps');
  const places = usePlaces();
  const wishListIds = useWishListIds();
  const locale = useLocale();
  const latestPlace = usePlace(stamps.find((stamp) => stamp.kind !== 'dive_milestone')?.refId);
  const rows = useMemo(() => {
    const sections = buildStampSections({
      stamps,
      places: places.filter((place) =>
        place.kind === 'site' ? !place.isPrivate : place.isBookable,
      ),
      wishListIds: new Set(wishListIds),
      origin: latestPlace ?? DEFAULT_CAMERAS[locale],
    });
    return splitIntoRows(sections);
  }, [stamps, places, wishListIds, latestPlace, locale]);
  return (
    <ItemList
      data={rows}
      header={stamps.length === 0 && <Notice icon="seal-variant" message={t('earningHint')} />}
      getKey={({ section, rowIndex }) => `${section}-${rowIndex}`}
      renderItem={({ section, rowIndex, slots }) => (
        <>
          {rowIndex === 0 && <SectionTitle title={t(`sections.${section}`)} className="py-3" />}
          <View className="flex-row">
            {slots.map((slot) => (
              <View key={slot.refId} className="w-1/4">
                <StampSeal slot={slot} />
              </View>
            ))}
          </View>
        </>
      )}
    />
  );
}
