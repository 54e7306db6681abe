import type { User } from '@sumbi/core/accounts/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { SplitView } from '../../components/layout/SplitView';
import { TabBarRow } from '../../components/layout/TabBarRow';
import { MemberOnly } from '../../components/MemberOnly';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState } from '../../components/states/EmptyState';
import { routes } from '../../config/routes';
import { BookingActionProvider } from '../../features/bookings/actions/BookingActionProvider';
import { BookingList } from '../../features/bookings/BookingList';
import { BookingView } from '../../features/bookings/detail/BookingView';
import { IncomingBookings } from '../../features/bookings/IncomingBookings';
import { TabScreen } from '../../features/shell/TabScreen';
import { useSplitSelection } from '../../hooks/useSplitSelection';
import { openTab } from '../../lib/navigation';

const TABS = ['incoming', 'own'] as const;

function MemberBookings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('bookings');
  const selection = useSplitSelection(routes.booking);
  const [tab, setTab] = useState<(typeof TABS)[number]>('incoming');
  const isOperator = user.operatedResortIds.length > 0;
  const list = (
    <>
      {isOperator && (
        <TabBarRow>
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`list.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </TabBarRow>
      )}
      {isOperator && tab === 'incoming' ? (
        <IncomingBookings selection={selection} />
      ) : (
        <BookingList selection={selection} />
      )}
    </>
  );
  return (
    <BookingActionProvider>
      <SplitView
        selection={selection}
        list={list}
        renderDetail={(id) => <BookingView id={id} />}
        placeholder={
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('list.placeholderTitle')}
            hint={t('list.placeholderHint')}
          />
        }
      />
    </BookingActionProvider>
  );
}

export default function BookingsScreen(): ReactElement {
  const { t } = useTranslation('bookings');
  const findResortButton = (
    <IconButton
      variant="outlined"
      icon="calendar-plus"
      label={t('list.newBooking')}
      onPress={() => openTab(routes.map)}
    />
  );
  return (
    <TabScreen destination="bookings" action={findResortButton}>
      <MemberOnly icon="calendar-check-outline" hint={t('signInHint')}>
        {(user) => <MemberBookings user={user} />}
      </MemberOnly>
    </TabScreen>
  );
}
