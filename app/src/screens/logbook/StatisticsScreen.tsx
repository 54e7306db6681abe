import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyLog } from '../../features/logbook/list/EmptyLog';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';
import { LogStatistics } from '../../features/logbook/statistics/LogStatistics';
import { useLogbookState } from '../../features/logbook/useLogbook';

export default function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('statistics');
  const { orderedDives } = useLogbookState();
  return (
    <LogbookScreen title={t('title')}>
      {() =>
        orderedDives.length > 0 ? (
          <LogStatistics allDives={orderedDives} />
        ) : (
          <ScrollContent>
            <EmptyLog />
          </ScrollContent>
        )
      }
    </LogbookScreen>
  );
}
