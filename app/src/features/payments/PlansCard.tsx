import { PLANS, type PlanId, type PlanPrice } from '@sumbi/core/payments/prices';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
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
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'flex-row items-center gap-3 rounded-2xl border p-3',
        isSelected ? 'border-accent bg-accentTint' : 'border-border bg-inset',
      )}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="strong">{t(`plans.${plan.planId}`)}</Text>
        <Text variant="caption">
          {t('plans.duration', { dayCount: PLANS[plan.planId].dayCount })}
        </Text>
      </View>
      <Text variant="heading">{formatMoney(plan.amountMinor, plan.currency)}</Text>
    </Touchable>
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
