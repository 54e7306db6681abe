import type { LocalDive } from '@sumbi/core/dives/localDive';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ItemList, type ItemListProps } from '../../../components/layout/ItemList';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../stores/preferenceStore';
import { DiveCard } from '../DiveCard';
import { useLogbookState } from '../useLogbook';
import { buildDiveRows, type DiveRow, type SectionRow } from './diveRows';

interface DiveListProps extends Omit<ItemListProps<DiveRow>, 'data' | 'getKey' | 'renderItem'> {
  /** Some or all of the log's dives, oldest first. */
  dives: readonly LocalDive[];
  onOpen(dive: LocalDive): void;
  selectedId?: string;
}

interface ListedDiveProps extends Pick<DiveListProps, 'onOpen'> {
  dive: LocalDive;
  diveNo: number;
  selected: boolean;
}

// A save rebuilds every row, and only the changed card must render again.
const ListedDive = memo(function ListedDive({ onOpen, ...props }: ListedDiveProps): ReactElement {
  return <DiveCard {...props} onPress={() => onOpen(props.dive)} />;
});

function SectionHeader({ section }: { section: SectionRow }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatDate } = useFormatters();
  return (
    <View className="flex-row items-center gap-2 px-1 pt-2">
      {section.tripName ? <Icon name="bag-suitcase-outline" size={18} color="accent" /> : null}
      <Text variant="strong" role="heading" aria-level={2} numberOfLines={1} className="flex-1">
        {section.tripName || formatDate(section.date, 'yearMonth')}
      </Text>
      <Text variant="caption">{t('diveCount', { count: section.diveCount })}</Text>
    </View>
  );
}

const getRowKey = (row: DiveRow): string => row.key;
const getRowType = (row: DiveRow): string => row.type;

/** Dive cards, newest first, under trip and month headings. */
export function DiveList({ dives, onOpen, selectedId, ...listProps }: DiveListProps): ReactElement {
  const { orderedDives } = useLogbookState();
  const earlierDiveCount = usePreference('earlierDiveCount');
  const rows = useMemo(
    () => buildDiveRows(dives, orderedDives, earlierDiveCount),
    [dives, orderedDives, earlierDiveCount],
  );
  const renderRow = useCallback(
    (row: DiveRow) => {
      if (row.type === 'section') return <SectionHeader section={row} />;
      const { dive, diveNo } = row;
      return (
        <ListedDive dive={dive} diveNo={diveNo} selected={dive.id === selectedId} onOpen={onOpen} />
      );
    },
    [onOpen, selectedId],
  );
  return (
    <ItemList
      data={rows}
      getKey={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      {...listProps}
    />
  );
}
