import type { BookingFilter } from '@sumbi/core/bookings/endpoints';
import { BOOKING_STATES } from '@sumbi/core/bookings/stateMachine';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../components/layout/PagedList';
import { PillFilter } from '../../components/PillFilter';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { joinFacts } from '../../lib/joinFacts';
import { openTab } from '../../lib/navigation';
import { BookingCard } from './BookingCard';
import { useBookings } from './bookingQueries';

const OWN_FILTERS: BookingFilter[] = ['live', ...BOOKING_STATES];
// For a resort, change requests need an answer as much as new requests do.
const INCOMING_FILTERS = OWN_FILTERS.map((filter) =>
  filter === 'requested' ? 'awaiting' : filter,
);

interface BookingListProps {
  /** Lists this resort's bookings instead of the member's own. */
  resortId?: string;
  selection: SplitSelection;
  header?: ReactNode;
  /** Shown on the filter of the bookings that need an answer. */
  awaitingCountText?: string;
}

export function BookingList({
  resortId,
  selection,
  header,
  awaitingCountText,
}: BookingListProps): ReactElement {
  const { t } = useTranslation('bookings');
  const [filter, setFilter] = useState<BookingFilter>('live');
  const query = useBookings(filter, resortId);
  const isIncoming = resortId !== undefined;

  function getEmptyState(): EmptyStateProps {
    if (filter !== 'live') {
      return {
        icon: 'calendar-blank-outline',
        title: t('list.noMatchTitle'),
        hint: t('list.noMatchHint'),
      };
    }
    if (isIncoming) {
      return {
        icon: 'inbox-outline',
        title: t('list.noIncomingTitle'),
        hint: t('list.noIncomingHint'),
      };
    }
    return {
      icon: 'calendar-check-outline',
      title: t('list.emptyTitle'),
      hint: t('list.emptyHint'),
      action: {
        label: t('list.findResort'),
        icon: 'map-marker-outline',
        onPress: () => openTab(routes.map),
      },
    };
  }

  const filterOptions = (isIncoming ? INCOMING_FILTERS : OWN_FILTERS).map((value) => ({
    value,
    label: joinFacts([t(`states.${value}`), value === 'awaiting' && awaitingCountText]),
  }));
  return (
    <PagedList
      query={query}
      header={
        <View className="gap-2">
          {header}
          <PillFilter
            label={t('list.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      emptyState={getEmptyState()}
      getKey={(booking) => booking.id}
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          isIncoming={isIncoming}
          selected={booking.id === selection.selectedId}
          onPress={() => selection.openItem(booking.id)}
        />
      )}
    />
  );
}
