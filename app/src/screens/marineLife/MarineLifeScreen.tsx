import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/layout/PagedList';
import { SplitView } from '../../components/layout/SplitView';
import { MemberOnly } from '../../components/MemberOnly';
import { EmptyState } from '../../components/states/EmptyState';
import { ObservationDetail } from '../../features/marineLife/ObservationDetail';
import { useObservations } from '../../features/marineLife/observationQueries';
import { observationRoutes } from '../../features/marineLife/observationRoutes';
import { ObservationRow } from '../../features/marineLife/ObservationRow';
import { TabScreen } from '../../features/shell/TabScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSplitSelection } from '../../hooks/useSplitSelection';

function Observations(): ReactElement {
  const { t } = useTranslation('marineLife');
  const observations = useObservations();
  const selection = useSplitSelection(observationRoutes.detail);
  const isOnline = useIsOnline();
  const addAction = {
    label: t('add'),
    disabled: !isOnline,
    onPress: () => router.push(observationRoutes.create()),
  };
  const list = (
    <>
      <PagedList
        query={observations}
        getKey={(observation) => observation.id}
        renderItem={(observation) => (
          <Card
            selected={observation.id === selection.selectedId}
            onPress={() => selection.openItem(observation.id)}
          >
            <ObservationRow observation={observation} />
          </Card>
        )}
        emptyState={{
          icon: 'jellyfish-outline',
          title: t('emptyTitle'),
          hint: t('emptyHint'),
          action: addAction,
        }}
      />
      {Boolean(observations.data?.length) && (
        <FloatingButton icon="camera-plus-outline" {...addAction} />
      )}
    </>
  );
  return (
    <SplitView
      selection={selection}
      list={list}
      renderDetail={(id) => <ObservationDetail id={id} onDeleted={selection.closeItem} />}
      placeholder={<EmptyState icon="fish" title={t('chooseTitle')} hint={t('privateHint')} />}
    />
  );
}

export default function MarineLifeScreen(): ReactElement {
  const { t } = useTranslation('marineLife');
  return (
    <TabScreen destination="marineLife">
      <MemberOnly icon="jellyfish-outline" hint={t('emptyHint')}>
        {() => <Observations />}
      </MemberOnly>
    </TabScreen>
  );
}
