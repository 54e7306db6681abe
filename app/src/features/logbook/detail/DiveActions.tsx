import type { LocalDive } from '@sumbi/core/dives/localDive';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { routes } from '../../../config/routes';
import { showErrorToast } from '../../../services/toast';
import { deleteDive, restoreDive } from '../diveDeletion';
import { logRoutes } from '../logRoutes';
import type { Logbook } from '../sync/logbook';

interface DiveActionsProps {
  logbook: Logbook;
  dive: LocalDive;
  onDeleted(): void;
}

export function DiveActions({
  logbook,
  dive: { id, deletedAt },
  onDeleted,
}: DiveActionsProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (deletedAt) {
    return (
      <Button
        icon="restore"
        label={t('deleted.restore')}
        onPress={() => restoreDive(logbook, id)}
      />
    );
  }
  const sheetActions: SheetAction[] = [
    {
      label: t('actions.shareToFeed'),
      hint: t('actions.shareToFeedHint'),
      icon: 'share-variant-outline',
      onPress: () => router.push(routes.compose({ diveId: id })),
    },
    {
      label: t('common:actions.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => deleteDive(logbook, id).then(onDeleted).catch(showErrorToast),
    },
  ];
  return (
    <View className="-ml-1 flex-row items-center gap-2">
      <IconButton
        variant="outlined"
        icon="dots-horizontal"
        label={t('actions.diveOptions')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        variant="secondary"
        label={t('actions.nextDive')}
        onPress={() => router.push(logRoutes.nextDive({ previousId: id }))}
        className="flex-1"
      />
      <Button
        icon="pencil-outline"
        label={t('common:actions.edit')}
        onPress={() => router.push(logRoutes.editDive(id))}
        className="flex-1"
      />
      <ActionSheet
        visible={isSheetOpen}
        title={t('actions.diveOptions')}
        actions={sheetActions}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
