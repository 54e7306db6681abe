import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';
import { ImportFlow } from '../../features/logFiles/import/ImportFlow';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation('logFiles');
  return (
    <LogbookScreen title={t('import.title')}>
      {(active) => <ImportFlow key={active.userId} active={active} />}
    </LogbookScreen>
  );
}
