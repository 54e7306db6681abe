import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';
import { ExportOptions } from '../../features/logFiles/export/ExportOptions';

export default function ExportScreen(): ReactElement {
  const { t } = useTranslation('logFiles');
  return (
    <LogbookScreen title={t('export.title')}>
      {({ logbook }) => <ExportOptions logbook={logbook} />}
    </LogbookScreen>
  );
}
