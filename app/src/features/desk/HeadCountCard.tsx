import type { Booking } from '@sumbi/core/bookings/booking';
import { countDivers, type Board, type BoardSection } from '@sumbi/core/bookings/desk';
import { addDays } from '@sumbi/core/time/calendar';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowLayout } from '../../hooks/useWindowLayout';

interface DateNavigatorProps {
  board: Board;
  onDateChange(date: string): void;
}

function DateNavigator({ board: { date, today }, onDateChange }: DateNavigatorProps): ReactElement {
  const { t } = useTranslation('desk');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const dateText = (
    <Text variant="heading" className="text-center">
      {formatDate(date, 'weekday')}
    </Text>
  );
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="outlined"
        icon="chevron-left"
        label={t('previousDay')}
        disabled={!isOnline}
        onPress={() => onDateChange(addDays(date, -1))}
      />
      {date === today ? (
        <View className="flex-1 items-center">
          {dateText}
          {isOnline && <Text variant="caption">{t('today')}</Text>}
        </View>
      ) : (
        <Touchable
          onPress={() => onDateChange(today)}
          className="min-h-12 flex-1 items-center justify-center"
        >
          {dateText}
          <Text variant="label" color="accent">
            {t('backToToday')}
          </Text>
        </Touchable>
      )}
      <IconButton
        variant="outlined"
        icon="chevron-right"
        label={t('nextDay')}
        disabled={!isOnline}
        onPress={() => onDateChange(addDays(date, 1))}
      />
    </View>
  );
}

interface HeadCountCardProps extends DateNavigatorProps {
  sections: Record<BoardSection, Booking[]>;
}

export function HeadCountCard({ board, sections, onDateChange }: HeadCountCardProps): ReactElement {
  const { t } = useTranslation('desk');
  const { isSplit } = useWindowLayout();
  const { dailyCapacity, isClosed } = board;
  const checkedInCount = countDivers([...sections.here, ...sections.leaving]);
  const expectedCount = countDivers(sections.arriving);
  const bookedCount = checkedInCount + expectedCount;
  const freeCount = Math.max(0, (dailyCapacity ?? 0) - bookedCount);
  const isOverbooked = dailyCapacity !== null && bookedCount > dailyCapacity;
  return (
    <Card className={clsx(isSplit && 'flex-row items-center')}>
      <View className={clsx(isSplit ? 'w-80 pr-5' : '-mx-1 -mt-1')}>
        <DateNavigator board={board} onDateChange={onDateChange} />
      </View>
      <View testID="head-count" className={clsx('gap-2.5', isSplit && 'flex-1')}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
          <Text color="muted">
            <Text variant="display" color={isOverbooked ? 'danger' : 'title'}>
              {bookedCount}
            </Text>{' '}
            {dailyCapacity === null
              ? t('headCount.booked')
              : t('headCount.ofCapacity', { capacity: dailyCapacity })}
          </Text>
          <View className="shrink flex-row flex-wrap gap-1.5">
            {isClosed && <Badge tone="danger" label={t('headCount.closed')} />}
            <Badge tone="success" label={t('headCount.checkedIn', { divers: checkedInCount })} />
            <Badge tone="accent" label={t('headCount.expected', { divers: expectedCount })} />
            {sections.awaiting.length > 0 && (
              <Badge
                tone="warning"
                label={t('headCount.toAnswer', { requests: sections.awaiting.length })}
              />
            )}
          </View>
        </View>
        <View aria-hidden className="h-2.5 flex-row overflow-hidden rounded-full bg-border">
          <View className="bg-success" style={{ flexGrow: checkedInCount }} />
          <View className="bg-highlight" style={{ flexGrow: expectedCount }} />
          <View style={{ flexGrow: freeCount }} />
        </View>
      </View>
    </Card>
  );
}
