import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { StampGrid } from '../../features/stamps/StampGrid';
import { useStamps } from '../../features/stamps/stampQueries';

export default function StampsScreen(): ReactElement {
  const { t } = useTranslation(['stamps', 'common']);
  const stamps = useStamps();
  return (
    <Screen
      title={t('common:menu.stamps')}
      subtitle={stamps.data && t('total', { count: stamps.data.length })}
    >
      <MemberOnly icon="seal-variant" hint={t('earningHint')}>
        {() => (
          <QueryContent query={stamps}>
            {(earnedStamps) => <StampGrid stamps={earnedStamps} />}
          </QueryContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
