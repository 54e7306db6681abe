import { getMonthOfDate } from '@sumbi/core/bookings/availability';
import type { Board } from '@sumbi/core/bookings/desk';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { routes } from '../../config/routes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OccupancyCalendar } from './OccupancyCalendar';
import { useManifestActions } from './useManifestActions';
import { WeatherSheet } from './WeatherSheet';

interface DeskToolsProps {
  board: Board;
  onDateChange(date: string): void;
}

/** The header's controls: the month view, and the tools that act on the whole day. */
export function DeskTools({ board, onDateChange }: DeskToolsProps): ReactElement {
  const { t } = useTranslation(['desk', 'resorts']);
  const isOnline = useIsOnline();
  const manifestActions = useManifestActions(board);
  const [openSheet, setOpenSheet] = useState<'month' | 'menu' | 'weather' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions: SheetAction[] = [
    ...manifestActions,
    {
      icon: 'storefront-edit-outline',
      label: t('resorts:manage.title'),
      onPress: () => router.push(routes.manageResort(board.resortId)),
    },
    {
      icon: 'weather-windy',
      label: t('weather.title'),
      destructive: true,
      disabled: !isOnline,
      onPress: () => setOpenSheet('weather'),
    },
  ];
  return (
    <>
      <IconButton
        variant="outlined"
        icon="calendar-month-outline"
        label={t('month.title')}
        disabled={!isOnline}
        onPress={() => setOpenSheet('month')}
      />
      <IconButton
        variant="outlined"
        icon="dots-horizontal"
        label={t('tools')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={t('tools')}
        actions={actions}
        onClose={closeSheet}
      />
      <Sheet visible={openSheet === 'month'} title={t('month.title')} onClose={closeSheet}>
        <OccupancyCalendar
          includesPast
          resortId={board.resortId}
          initialMonth={getMonthOfDate(board.date)}
          onDayPress={({ date }) => {
            closeSheet();
            onDateChange(date);
          }}
        />
      </Sheet>
      {openSheet === 'weather' && <WeatherSheet board={board} onClose={closeSheet} />}
    </>
  );
}
