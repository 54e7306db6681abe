import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { routes } from '../../../config/routes';
import { MyDiveRow } from './MyDiveRow';
import { useNumberedDives } from './useNumberedDives';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 10;

export function MyDivesCard({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation(['places', 'map']);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const dives = useNumberedDives(useCallback((dive) => dive.fields.siteId === siteId, [siteId]));
  if (dives.length === 0) return null;
  return (
    <Card
      flush
      title={t('site.myDives')}
      titleAccessory={<Badge tone="success" label={t('map:diveCount', { count: dives.length })} />}
      className="pb-2"
    >
      {dives.slice(0, rowCount).map((entry) => (
        <MyDiveRow
          key={entry.dive.id}
          {...entry}
          onPress={() => router.push(routes.dive(entry.dive.id))}
        />
      ))}
      {dives.length > rowCount && (
        <Button
          variant="text"
          label={t('site.showMoreDives')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}
