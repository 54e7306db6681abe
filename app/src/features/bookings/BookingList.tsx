import type { BookingFilter } from '@sumbi/core/bookings/endpoints';
import { BOOKING_STATES } from '@sumbi/core/bookings/stateMachine';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PagedList } from '../../components/layout/PagedList';
import { Pill } from '../../components/Pill';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import type { SplitSelection } from '../../hooks/useSplitSelection';
import { useWindowLayout } from '../../hooks/useWindowLayout';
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
  // A mouse cannot swipe a row of pills sideways.
  const wrapsFilters = useWindowLayout().hasRail;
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

  const filterPills = (
    <View
      role="radiogroup"
      aria-label={t('list.filter')}
      className={clsx('flex-row gap-x-2', wrapsFilters ? 'flex-wrap' : 'px-4')}
    >
      {(isIncoming ? INCOMING_FILTERS : OWN_FILTERS).map((option) => (
        <Pill
          key={option}
          role="radio"
          label={joinFacts([t(`states.${option}`), option === 'awaiting' && awaitingCountText])}
          selected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </View>
  );
  return (
    <PagedList
      query={query}
      header={
        <View className="gap-2">
          {header}
          {wrapsFilters ? (
            filterPills
          ) : (
            <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 -mb-1">
              {filterPills}
            </ScrollView>
          )}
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
