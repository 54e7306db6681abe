import { DEFAULT_CAMERAS } from '@sumbi/core/places/defaultCamera';
import type { Stamp } from '@sumbi/core/stamps/stamp';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../components/fontScale';
import { ItemList } from '../../components/layout/ItemList';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { layout } from '../../config/tokens';
import { useLocale } from '../../hooks/useLocale';
import { usePlace, usePlaces, useWishListIds } from '../places/placeStore';
import { StampSeal } from './StampSeal';
import { buildStampSections, type StampSectionName, type StampSlot } from './stampSlots';

const MAX_COLUMN_COUNT = 4;
/** At the default text size. */
const MIN_COLUMN_WIDTH = 88;

interface GridRow {
  section: StampSectionName;
  rowIndex: number;
  slots: StampSlot[];
}

function splitIntoRows(
  sections: Record<StampSectionName, StampSlot[]>,
  columnCount: number,
): GridRow[] {
  return Object.entries(sections).flatMap(([section, slots]) =>
    Array.from({ length: Math.ceil(slots.length / columnCount) }, (_, rowIndex) => ({
      section: section as StampSectionName,
      rowIndex,
      slots: slots.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    })),
  );
}

function useColumnCount(): number {
  const contentWidth = Math.min(useWindowDimensions().width, layout.contentMaxWidth);
  const fittingCount = Math.floor(contentWidth / (MIN_COLUMN_WIDTH * useFontScale()));
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
}

export function StampGrid({ stamps }: { stamps: Stamp[] }): ReactElement {
  const { t } = useTranslation('stamps');
  const places = usePlaces();
  const wishListIds = useWishListIds();
  const columnCount = useColumnCount();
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
    return splitIntoRows(sections, columnCount);
  }, [stamps, places, wishListIds, latestPlace, locale, columnCount]);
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
              <View key={slot.refId} style={{ width: `${100 / columnCount}%` }}>
                <StampSeal slot={slot} />
              </View>
            ))}
          </View>
        </>
      )}
    />
  );
}
