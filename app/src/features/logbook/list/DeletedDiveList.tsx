import type { LocalDive } from '@sumbi/core/dives/localDive';
import { sortDives } from '@sumbi/core/dives/order';
import { DELETED_DIVE_RETENTION_DAYS } from '@sumbi/core/dives/sync';
import { DAY_MS } from '@sumbi/core/time/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/layout/ItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { restoreDive } from '../diveDeletion';
import { DiveFigures } from '../DiveFigures';
import type { Logbook } from '../sync/logbook';
import { useDiveTexts } from '../useDiveTexts';
import { useLogbookState } from '../useLogbook';

type DeletedDive = LocalDive & { deletedAt: string };

function isDeleted(dive: LocalDive): dive is DeletedDive {
  return dive.deletedAt !== null;
}

function getExpiryTimestamp({ deletedAt }: DeletedDive): string {
  return new Date(Date.parse(deletedAt) + DELETED_DIVE_RETENTION_DAYS * DAY_MS).toISOString();
}

export function DeletedDiveList({ logbook }: { logbook: Logbook }): ReactElement {
  const { t } = useTranslation('logbook');
  const { formatDate } = useFormatters();
  const { formatTitle, formatStart } = useDiveTexts();
  const allDives = [...useLogbookState().divesById.values()];
  // An undone import deletes its dives at one instant, and they keep the order of the log.
  const deletedDives = sortDives(allDives.filter(isDeleted))
    .reverse()
    .sort((left, right) => Date.parse(right.deletedAt) - Date.parse(left.deletedAt));
  if (deletedDives.length === 0) {
    return (
      <EmptyState
        icon="trash-can-outline"
        title={t('deleted.emptyTitle')}
        hint={t('deleted.emptyHint', { days: DELETED_DIVE_RETENTION_DAYS })}
      />
    );
  }
  return (
    <ItemList
      data={deletedDives}
      getKey={(dive) => dive.id}
      renderItem={(dive) => (
        <Card>
          <View>
            <Text variant="heading">{formatTitle(dive.fields)}</Text>
            <Text variant="caption">{formatStart(dive.fields)}</Text>
          </View>
          <DiveFigures fields={dive.fields} hasProfile={dive.sampleCount > 0} />
          <View className="flex-row items-center gap-3">
            <Text variant="caption" className="flex-1">
              {t('deleted.keptUntil', { date: formatDate(getExpiryTimestamp(dive)) })}
            </Text>
            <Button
              variant="secondary"
              icon="restore"
              label={t('deleted.restore')}
              onPress={() => restoreDive(logbook, dive.id)}
            />
          </View>
        </Card>
      )}
    />
  );
}
