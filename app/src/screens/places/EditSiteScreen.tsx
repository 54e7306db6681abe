import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { QueryFallback } from '../../components/states/QueryContent';
import { CorrectionEditor } from '../../features/places/editor/CorrectionEditor';
import { PrivateSiteEditor } from '../../features/places/editor/PrivateSiteEditor';
import { useSite } from '../../features/places/placeQueries';

export default function EditSiteScreen(): ReactElement {
  const { t } = useTranslation('places');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { site, query } = useSite(id);
  const Editor = site?.isPrivate ? PrivateSiteEditor : CorrectionEditor;
  return (
    <Screen title={t(site?.isPrivate ? 'editor.editTitle' : 'proposal.correct')}>
      <MemberOnly icon="pencil-outline">
        {() => (site ? <Editor site={site} /> : <QueryFallback query={query} />)}
      </MemberOnly>
    </Screen>
  );
}
