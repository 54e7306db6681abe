import { findFieldGroup } from '@sumbi/core/dives/conflict';
import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveRefusal } from '@sumbi/core/dives/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { describeFieldReason } from '../../../lib/errorMessages';
import { logRoutes } from '../logRoutes';

export function DiveNotices({ dive }: { dive: LocalDive }): ReactElement {
  const { t } = useTranslation('logbook');

  function describeRefusal({ code, fields = {} }: DiveRefusal): string {
    const fieldReasons = Object.entries(fields).map(([path, reason]) => {
      const group = findFieldGroup(path);
      const message = describeFieldReason(reason);
      return group ? `${t(`fields.${group}`)}: ${message}` : message;
    });
    return [...new Set(fieldReasons)].join('\n') || describeFieldReason(code);
  }

  return (
    <>
      {dive.syncState === 'conflict' && (
        <Notice
          tone="danger"
          icon="call-split"
          message={t('errors.dive_conflict')}
          action={{
            label: t('actions.resolve'),
            onPress: () => router.push(logRoutes.conflict(dive.id)),
          }}
        />
      )}
      {dive.refusal && (
        <Notice
          tone="danger"
          message={`${t('detail.refused')}\n${describeRefusal(dive.refusal)}`}
        />
      )}
      {dive.deletedAt && (
        <Notice tone="warning" icon="trash-can-outline" message={t('deleted.notice')} />
      )}
    </>
  );
}
