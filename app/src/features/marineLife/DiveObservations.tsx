import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../lib/errorMessages';
import { useObservations } from './observationQueries';
import { observationRoutes } from './observationRoutes';
import { ObservationRow } from './ObservationRow';

/** The observations that are linked to a dive. */
export function DiveObservations({ diveId }: { diveId: string }): ReactElement | null {
  const { t } = useTranslation(['marineLife', 'common']);
  const isOnline = useIsOnline();
  const {
    data: observations = [],
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = useObservations(diveId);
  if (!isOnline && observations.length === 0) return null;
  return (
    <Card title={t('common:menu.marineLife')}>
      {observations.map((observation) => (
        <Touchable
          key={observation.id}
          onPress={() => router.push(observationRoutes.detail(observation.id))}
        >
          <ObservationRow observation={observation} />
        </Touchable>
      ))}
      {error && (
        <Notice
          tone="warning"
          message={describeError(error)}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {hasNextPage && <Button variant="text" label={t('showMore')} onPress={fetchNextPage} />}
      <Button
        variant="secondary"
        icon="plus"
        label={t('add')}
        disabled={!isOnline}
        onPress={() => router.push(observationRoutes.create({ diveId }))}
      />
    </Card>
  );
}
