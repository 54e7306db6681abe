import { PLANS, type PlanId, type PlanPrice } from '@sumbi/core/payments/prices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RadioTile } from '../../components/RadioTile';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentUser } from '../../stores/sessionStore';
import { usePurchase, useRestorePurchases } from './usePurchase';

interface PlanOptionProps {
  plan: PlanPrice;
  isSelected: boolean;
  onSelect(): void;
}

function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  return (
    <RadioTile checked={isSelected} onPress={onSelect}>
      <View className="flex-1">
        <Text variant="strong">{t(`plans.${plan.planId}`)}</Text>
        <Text variant="caption">
          {t('plans.duration', { dayCount: PLANS[plan.planId].dayCount })}
        </Text>
      </View>
      <Text variant="heading">{formatMoney(plan.amountMinor, plan.currency)}</Text>
    </RadioTile>
  );
}

export function PlansCard({
  plans,
  canPurchase,
}: {
  plans: PlanPrice[];
  canPurchase: boolean;
}): ReactElement {
  const { t } = useTranslation('payments');
  const isActive = useCurrentUser()?.membership === 'active';
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan = plans.find((plan) => plan.planId === selectedId) ?? plans[0];
  const purchase = usePurchase();
  const restoration = useRestorePurchases();
  return (
    <Card title={t('plans.title')}>
      <View role="radiogroup" aria-label={t('plans.title')} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.planId}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedId(plan.planId)}
          />
        ))}
      </View>
      <Text variant="caption">{t('plans.terms')}</Text>
      <Button
        label={t(isActive ? 'plans.extend' : 'plans.join')}
        disabled={!canPurchase || !selectedPlan}
        loading={purchase.isPending}
        onPress={() => selectedPlan && purchase.start(selectedPlan)}
      />
      <Button
        variant="text"
        label={t('plans.restore')}
        disabled={!canPurchase}
        loading={restoration.isPending}
        onPress={restoration.start}
        className="-my-2"
      />
    </Card>
  );
}
