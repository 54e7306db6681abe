import { groupBoardBookings, type Board } from '@sumbi/core/bookings/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../components/fontScale';
import { useFormatters } from '../../hooks/useFormatters';
import { BoatDivesCard } from './BoatDivesCard';
import { GuestSection } from './GuestSection';
import { HeadCountCard } from './HeadCountCard';

// A guest row needs about 440 dp for its avatar, facts and two controls.
const TWO_COLUMN_MIN_WINDOW_WIDTH = 1000;
// Requests for later dates must not push the day's guests off the screen.
const INITIAL_AWAITING_ROW_COUNT = 3;

interface BoardSectionsProps {
  board: Board;
  onDateChange(date: string): void;
}

export function BoardSections({ board, onDateChange }: BoardSectionsProps): ReactElement {
  const { t } = useTranslation(['desk', 'bookings']);
  const { formatDate } = useFormatters();
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH * useFontScale();
  const sections = groupBoardBookings(board);
  const isFutureDay = board.date > board.today;

  function getArrivingHint(): string | undefined {
    if (sections.arriving.length === 0) return t('noArrivals');
    return isFutureDay
      ? t('bookings:checkInOpens', { date: formatDate(board.date, 'monthDay') })
      : undefined;
  }

  const arriving = (
    <GuestSection name="arriving" bookings={sections.arriving} hint={getArrivingHint()} />
  );
  const awaiting = (
    <GuestSection
      name="awaiting"
      bookings={sections.awaiting}
      initialRowCount={INITIAL_AWAITING_ROW_COUNT}
    />
  );
  const checkedIn = (
    <>
      <GuestSection
        name="here"
        bookings={sections.here}
        hint={sections.here.length === 0 ? t('noCheckIns') : undefined}
      />
      <GuestSection name="leaving" bookings={sections.leaving} />
    </>
  );
  const records = (
    <>
      <BoatDivesCard board={board} />
      <GuestSection name="cancelled" bookings={sections.cancelled} />
    </>
  );
  return (
    <>
      <HeadCountCard board={board} sections={sections} onDateChange={onDateChange} />
      {hasTwoColumns ? (
        <View className="flex-row items-start gap-4">
          <View className="flex-1 gap-4">
            {arriving}
            {records}
          </View>
          <View className="flex-1 gap-4">
            {awaiting}
            {checkedIn}
          </View>
        </View>
      ) : (
        <View className="gap-4">
          {arriving}
          {awaiting}
          {checkedIn}
          {records}
        </View>
      )}
    </>
  );
}
