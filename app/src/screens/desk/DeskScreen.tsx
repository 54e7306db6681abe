import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { BookingActionProvider } from '../../features/bookings/actions/BookingActionProvider';
import { useBookingTexts } from '../../features/bookings/useBookingTexts';
import { DeskBoard } from '../../features/desk/DeskBoard';
import { useBoard } from '../../features/desk/deskQueries';
import { DeskTools } from '../../features/desk/DeskTools';
import { useIsOnline } from '../../hooks/useIsOnline';
import { goBack } from '../../lib/navigation';
import { hasErrorCode } from '../../services/api/apiClient';

export default function DeskScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const { getResortName } = useBookingTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [chosenDate, setChosenDate] = useState<string>();
  // Only today's board is stored on the device.
  const boardQuery = useBoard(id, useIsOnline() ? chosenDate : undefined);
  // A removed staff member must not keep the tools of the stored board.
  const board = hasErrorCode(boardQuery.error, 'forbidden') ? undefined : boardQuery.data;

  function showDate(date: string): void {
    setChosenDate(date === board?.today ? undefined : date);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={board && getResortName(board.resort)}
      actions={board && <DeskTools board={board} onDateChange={showDate} />}
      onBack={() => goBack(routes.bookings)}
    >
      <BookingActionProvider>
        <MemberOnly>
          {() => (
            <QueryContent query={boardQuery}>
              {(loadedBoard) => (
                <DeskBoard
                  board={loadedBoard}
                  fetchedAtMs={boardQuery.dataUpdatedAt}
                  onDateChange={showDate}
                />
              )}
            </QueryContent>
          )}
        </MemberOnly>
      </BookingActionProvider>
    </Screen>
  );
}
