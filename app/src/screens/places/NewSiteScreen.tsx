import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { PrivateSiteEditor } from '../../features/places/editor/PrivateSiteEditor';

export default function NewSiteScreen(): ReactElement {
  const { t } = useTranslation('places');
  return (
    <Screen title={t('editor.newTitle')}>
      <MemberOnly icon="map-marker-plus-outline">
        {() => <PrivateSiteEditor site={null} />}
      </MemberOnly>
    </Screen>
  );
}
