import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedDiveList } from '../../features/logbook/list/DeletedDiveList';
import { LogbookScreen } from '../../features/logbook/LogbookScreen';

export default function DeletedDivesScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <LogbookScreen title={t('deleted.title')}>
      {({ logbook }) => <DeletedDiveList logbook={logbook} />}
    </LogbookScreen>
  );
}
