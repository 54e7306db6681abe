import {
  groupBoardBookings,
  matchesGuestSearch,
  type Board,
  type BoardSection,
} from '@sumbi/core/bookings/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryContent';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGuestSearch } from './deskQueries';
import { GuestSection } from './GuestSection';

/** Matches on the board appear at once and offline. The server adds those on other dates. */
export function GuestSearchResults({
  board,
  query,
}: {
  board: Board;
  query: string;
}): ReactElement {
  const { t } = useTranslation('desk');
  const isOnline = useIsOnline();
  const searchQuery = useGuestSearch(board.resortId, useDebouncedValue(query));
  const boardMatches = board.bookings.filter((booking) => matchesGuestSearch(booking, query));
  const otherMatches = (searchQuery.data ?? []).filter(
    (booking) =>
      matchesGuestSearch(booking, query) && !boardMatches.some(({ id }) => id === booking.id),
  );

  if (boardMatches.length === 0 && otherMatches.length === 0) {
    if (isOnline && !searchQuery.data) return <QueryFallback query={searchQuery} />;
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('search.noMatchTitle')}
        hint={t(isOnline ? 'search.noMatchHint' : 'search.offlineHint')}
      />
    );
  }
  const sections = groupBoardBookings({ ...board, bookings: boardMatches });
  return (
    <>
      {Object.entries(sections).map(([name, bookings]) => (
        <GuestSection key={name} name={name as BoardSection} bookings={bookings} />
      ))}
      <GuestSection name="otherDates" bookings={otherMatches} />
    </>
  );
}
