import { getOfferedFields, type DiveOffer } from '@sumbi/core/diveOffers/diveOffer';
import { validateDive } from '@sumbi/core/dives/dive';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Avatar } from '../../components/media/Avatar';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { playSuccessHaptic } from '../../services/haptics';
import { showErrorToast, showToast } from '../../services/toast';
import { DiveFigures } from '../logbook/DiveFigures';
import { logRoutes } from '../logbook/logRoutes';
import type { Logbook } from '../logbook/sync/logbook';
import { useDiveTexts } from '../logbook/useDiveTexts';
import { useLogbookState } from '../logbook/useLogbook';
import { useDismissDiveOffer } from './diveOfferQueries';

export function DiveOfferCard({
  logbook,
  offer,
}: {
  logbook: Logbook;
  offer: DiveOffer;
}): ReactElement {
  const { id, sender, facts } = offer;
  const { t } = useTranslation(['diveOffers', 'logbook']);
  const { formatTitle, formatStart } = useDiveTexts();
  const isOnline = useIsOnline();
  const dismissal = useDismissDiveOffer();
  const sameDayCount = useLogbookState().orderedDives.filter(
    (dive) => dive.fields.date === facts.date,
  ).length;

  async function acceptOffer(): Promise<void> {
    const result = validateDive(getOfferedFields(offer), new Date());
    // A resort can leave the depth and the time for the diver to enter.
    if (!result.success) return router.push(logRoutes.completeOffer(id));
    await logbook.saveDives([{ id, fields: result.data }]);
    playSuccessHaptic();
    showToast(t('added'), {
      label: t('logbook:actions.view'),
      onPress: () => router.push(routes.dive(id)),
    });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {sender ? <Avatar member={sender} /> : <IconTile icon="storefront-outline" tone="resort" />}
        <Text className="flex-1">
          {sender
            ? t('fromBuddy', { name: sender.displayName })
            : t('fromResort', { name: facts.resortName ?? t('logbook:fields.resortName') })}
        </Text>
      </View>
      <View className="gap-2 rounded-control bg-inset p-3">
        <View>
          <Text variant="heading">{formatTitle(facts)}</Text>
          <Text variant="caption">{formatStart(facts)}</Text>
        </View>
        <DiveFigures fields={facts} />
      </View>
      {sameDayCount > 0 && (
        <Text variant="caption" color="warning">
          {t('sameDayCount', { count: sameDayCount })}
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={t('dismiss')}
          disabled={!isOnline}
          loading={dismissal.isPending && dismissal.variables === id}
          onPress={() => dismissal.mutate(id)}
        />
        <Button
          label={t('add')}
          onPress={() => acceptOffer().catch(showErrorToast)}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
