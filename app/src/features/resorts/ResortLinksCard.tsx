import type { ResortSettings } from '@sumbi/core/resorts/settings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { routes } from '../../config/routes';
import { bookingRoutes } from '../bookings/bookingRoutes';
import { CapacitySheet } from './CapacitySheet';

export function ResortLinksCard({ resort }: { resort: ResortSettings }): ReactElement {
  const { t } = useTranslation(['resorts', 'bookings']);
  const [isEditingCapacity, setIsEditingCapacity] = useState(false);
  const { id, dailyCapacity } = resort;
  return (
    <Card flush className="py-2">
      <ListRow
        icon="storefront-edit-outline"
        tone="resort"
        title={t('page.title')}
        subtitle={t('page.summary')}
        onPress={() => router.push(bookingRoutes.editResort(id))}
      />
      <ListRow
        icon="account-group-outline"
        tone="resort"
        title={t('capacity.title')}
        subtitle={
          dailyCapacity === null
            ? t('capacity.unlimited')
            : t('bookings:diverCount', { count: dailyCapacity })
        }
        onPress={() => setIsEditingCapacity(true)}
      />
      <ListRow
        icon="eye-outline"
        tone="resort"
        title={t('manage.viewPage')}
        onPress={() => router.push(routes.resort(id))}
      />
      {isEditingCapacity && (
        <CapacitySheet resort={resort} onClose={() => setIsEditingCapacity(false)} />
      )}
    </Card>
  );
}
