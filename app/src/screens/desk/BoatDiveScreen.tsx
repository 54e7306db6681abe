import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryContent } from '../../components/states/QueryContent';
import { routes } from '../../config/routes';
import { BoatDiveForm } from '../../features/desk/BoatDiveForm';
import { useBoard } from '../../features/desk/deskQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { goBack } from '../../lib/navigation';

export default function BoatDiveScreen(): ReactElement {
  const { t } = useTranslation('desk');
  const { formatDate } = useFormatters();
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const boardQuery = useBoard(id, date);
  return (
    <Screen
      title={t('boatDive.title')}
      subtitle={boardQuery.data && formatDate(boardQuery.data.date, 'weekday')}
      onBack={() => goBack(routes.resortDesk(id))}
    >
      <MemberOnly>
        {() => (
          <QueryContent query={boardQuery}>
            {(board) => <BoatDiveForm board={board} />}
          </QueryContent>
        )}
      </MemberOnly>
    </Screen>
  );
}
