import { DELETION_GRACE_DAYS } from '@sumbi/core/privacy/deletion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { MemberOnly } from '../../components/MemberOnly';
import { Notice } from '../../components/Notice';
import { routes } from '../../config/routes';
import { useUnsyncedDives } from '../../features/logbook/useUnsyncedDives';
import { DataDownloadRow } from '../../features/privacy/DataDownloadRow';
import { DeletionActions } from '../../features/privacy/DeletionActions';

const PHASES = [
  { id: 'now', icon: 'eye-off-outline' },
  { id: 'grace', icon: 'backup-restore' },
  { id: 'purge', icon: 'calendar-remove-outline' },
] as const satisfies { id: string; icon: IconName }[];

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'settings']);
  const unsyncedCount = useUnsyncedDives().length;
  return (
    <Screen title={t('settings:deleteAccount')}>
      <MemberOnly>
        {() => (
          <ScrollContent>
            <Card flush title={t('download.title')} className="pb-2">
              <DataDownloadRow />
              <ListRow
                icon="notebook-outline"
                title={t('download.exportLog')}
                subtitle={t('download.exportLogHint')}
                onPress={() => router.push(routes.exportDives)}
              />
            </Card>
            {unsyncedCount > 0 && (
              <Notice
                tone="warning"
                message={t('download.unsyncedDives', { count: unsyncedCount })}
              />
            )}
            <Card flush title={t('phases.title')} className="pb-2">
              {PHASES.map(({ id, icon }) => (
                <ListRow
                  key={id}
                  icon={icon}
                  tone="neutral"
                  title={t(`phases.${id}.title`, { dayCount: DELETION_GRACE_DAYS })}
                  subtitle={t(`phases.${id}.detail`)}
                />
              ))}
            </Card>
            <DeletionActions />
          </ScrollContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
