import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveStatistics, RecordName } from '@sumbi/core/dives/statistics';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { routes } from '../../../config/routes';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { useDiveTexts } from '../useDiveTexts';
import { useFieldFormatter } from '../useFieldFormatter';

const RECORDS: Record<RecordName, { group: FieldGroup; icon: IconName }> = {
  deepest: { group: 'maxDepthM', icon: 'arrow-collapse-down' },
  longest: { group: 'bottomMin', icon: 'timer-outline' },
  coldest: { group: 'waterTempC', icon: 'snowflake' },
  warmest: { group: 'waterTempC', icon: 'weather-sunny' },
  clearest: { group: 'visibilityM', icon: 'eye-outline' },
};

export function RecordsCard({ records }: Pick<DiveStatistics<LocalDive>, 'records'>): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatDate } = useFormatters();
  const { formatPlace } = useDiveTexts();
  const formatField = useFieldFormatter();
  return (
    <Card flush title={t('records.title')} className="pb-2">
      {records.map(({ name, dive: { id, fields } }) => (
        <ListRow
          key={name}
          icon={RECORDS[name].icon}
          title={joinFacts([t(`records.${name}`), formatField(RECORDS[name].group, fields)])}
          subtitle={joinFacts([formatPlace(fields), formatDate(fields.date)])}
          onPress={() => router.push(routes.dive(id))}
        />
      ))}
    </Card>
  );
}
