import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiveDetail } from '../../features/logbook/detail/DiveDetail';
import { LogbookScreen, leaveLogbookScreen } from '../../features/logbook/LogbookScreen';

export default function DiveScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LogbookScreen title={t('detail.title')}>
      {(active) => <DiveDetail active={active} id={id} onDeleted={leaveLogbookScreen} />}
    </LogbookScreen>
  );
}
