import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useDataDownload } from './privacyQueries';

export function DataDownloadRow(): ReactElement {
  const { t } = useTranslation('privacy');
  const download = useDataDownload();
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('download.action')}
      subtitle={t('download.hint')}
      trailing={null}
      disabled={download.isPending}
      onPress={download.mutate}
    />
  );
}
