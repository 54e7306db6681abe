import type { ResortSettings } from '@sumbi/core/resorts/settings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { useBookingTexts } from '../../features/bookings/useBookingTexts';
import { useOccupancy } from '../../features/desk/deskQueries';
import { ClosedDaysCard } from '../../features/resorts/ClosedDaysCard';
import { CoursesCard } from '../../features/resorts/CoursesCard';
import { ResortLinksCard } from '../../features/resorts/ResortLinksCard';
import { useResortSettings } from '../../features/resorts/resortQueries';
import { StaffCard } from '../../features/resorts/StaffCard';
import { goBack } from '../../lib/navigation';

function renderSettings(resort: ResortSettings): ReactElement {
  return (
    <ScrollContent>
      <ResortLinksCard resort={resort} />
      <ClosedDaysCard resortId={resort.id} />
      <CoursesCard resort={resort} />
      <StaffCard resort={resort} />
    </ScrollContent>
  );
}

function ResortSettingsContent({ id }: { id: string }): ReactElement {
  // The calendar's first month loads in parallel with the settings.
  useOccupancy(id, undefined);
  return <QueryContent query={useResortSettings(id)}>{renderSettings}</QueryContent>;
}

export default function ManageResortScreen(): ReactElement {
  const { t } = useTranslation('resorts');
  const { getResortName } = useBookingTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const settingsQuery = useResortSettings(id);
  return (
    <Screen
      title={t('manage.title')}
      subtitle={settingsQuery.data && getResortName(settingsQuery.data)}
      onBack={() => goBack(routes.resortDesk(id))}
    >
      <MemberOnly>{() => <ResortSettingsContent id={id} />}</MemberOnly>
    </Screen>
  );
}
