import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { SeaCard, SeaCardFigures } from '../SeaCard';
import { SyncBadge } from '../SyncBadge';
import { useDiveTexts } from '../useDiveTexts';
import { useFieldFormatter } from '../useFieldFormatter';

interface DiveHeaderProps {
  dive: LocalDive;
  /** Null for a deleted dive. */
  diveNo: number | null;
}

export function DiveHeader({ dive, diveNo }: DiveHeaderProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatTitle, formatStart } = useDiveTexts();
  const formatField = useFieldFormatter();
  const stats = (['maxDepthM', 'bottomMin', 'waterTempC'] as const).flatMap((group) => {
    const value = formatField(group, dive.fields);
    return value ? [{ label: t(`fields.${group}`), value }] : [];
  });
  return (
    <SeaCard>
      <View>
        <View className="mb-1 flex-row items-center justify-between gap-2">
          <Text variant="label" color="onMedia">
            {diveNo !== null && t('detail.diveNumber', { number: diveNo })}
          </Text>
          <SyncBadge dive={dive} />
        </View>
        <Text variant="display" color="onMedia" role="heading" aria-level={2}>
          {formatTitle(dive.fields)}
        </Text>
        <Text color="onMedia" className="mb-2">
          {formatStart(dive.fields)}
        </Text>
      </View>
      <SeaCardFigures stats={stats} />
    </SeaCard>
  );
}
