import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { routes } from '../../../config/routes';
import { logRoutes } from '../logRoutes';
import { EarlierDivesSheet } from './EarlierDivesSheet';

const LINKS = [
  { labelKey: 'actions.import', icon: 'tray-arrow-down', href: routes.importDives },
  { labelKey: 'actions.export', icon: 'tray-arrow-up', href: routes.exportDives },
  { labelKey: 'diveOffers:title', icon: 'account-multiple-outline', href: routes.diveOffers },
  { labelKey: 'deleted.title', icon: 'trash-can-outline', href: logRoutes.deletedDives },
] as const;

export function LogOptionsButton(): ReactElement {
  const { t } = useTranslation(['logbook', 'diveOffers']);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const [isEarlierDivesOpen, setIsEarlierDivesOpen] = useState(false);
  const actions: SheetAction[] = [
    ...LINKS.map(({ labelKey, icon, href }) => ({
      label: t(labelKey),
      icon,
      onPress: () => router.push(href),
    })),
    { label: t('earlierDives.title'), icon: 'pound', onPress: () => setIsEarlierDivesOpen(true) },
  ];
  return (
    <>
      <IconButton
        variant="outlined"
        icon="dots-horizontal"
        label={t('actions.logOptions')}
        onPress={() => setIsOptionsOpen(true)}
      />
      <ActionSheet
        visible={isOptionsOpen}
        title={t('actions.logOptions')}
        actions={actions}
        onClose={() => setIsOptionsOpen(false)}
      />
      <EarlierDivesSheet
        visible={isEarlierDivesOpen}
        onClose={() => setIsEarlierDivesOpen(false)}
      />
    </>
  );
}
