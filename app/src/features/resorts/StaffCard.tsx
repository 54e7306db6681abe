import type { MemberSummary } from '@sumbi/core/accounts/user';
import { resortEndpoints } from '@sumbi/core/resorts/endpoints';
import type { ResortSettings } from '@sumbi/core/resorts/settings';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirmAction } from '../../components/ConfirmHost';
import { IconButton } from '../../components/IconButton';
import { routes } from '../../config/routes';
import { openTab } from '../../lib/navigation';
import { callApi } from '../../services/api/api';
import { useCurrentUser } from '../../stores/sessionStore';
import { refreshCurrentUser } from '../accounts/useAccountSync';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { MemberRow } from '../members/MemberRow';
import { refreshResorts } from './resortQueries';

export function StaffCard({ resort }: { resort: ResortSettings }): ReactElement {
  const { t } = useTranslation(['resorts', 'common']);
  const currentUserId = useCurrentUser()?.id;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addition = useMutation({
    mutationFn: (userId: string) =>
      callApi(resortEndpoints.addStaffMember, { params: { id: resort.id, userId } }),
    onSuccess: refreshResorts,
  });
  const removal = useMutation({
    mutationFn: (userId: string) =>
      callApi(resortEndpoints.removeStaffMember, { params: { id: resort.id, userId } }),
    onSuccess: async (_response, userId) => {
      if (userId === currentUserId) {
        await refreshCurrentUser();
        openTab(routes.bookings);
      }
      await refreshResorts();
    },
  });

  async function confirmAddition({ id, displayName, handle }: MemberSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('staff.addTitle', { name: displayName }),
      message: t('staff.addMessage', { handle }),
      confirmLabel: t('common:actions.add'),
    });
    if (isConfirmed) addition.mutate(id);
  }

  async function confirmRemoval({ id, displayName }: MemberSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('staff.remove', { name: displayName }),
      message: t('staff.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) removal.mutate(id);
  }

  return (
    <Card flush title={t('staff.title')}>
      {resort.staff.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          trailing={
            resort.staff.length > 1 ? (
              <IconButton
                icon="close"
                color="muted"
                label={t('staff.remove', { name: member.displayName })}
                onPress={() => confirmRemoval(member)}
              />
            ) : null
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label={t('staff.add')}
        loading={addition.isPending}
        onPress={() => setIsPickerOpen(true)}
        className="px-4 pb-4 pt-2"
      />
      <MemberPickerSheet
        visible={isPickerOpen}
        title={t('staff.add')}
        onSelect={confirmAddition}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
