import type { DiveFields } from '@sumbi/core/dives/dive';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '../../config/routes';
import { DiveEditor } from '../../features/logbook/editor/DiveEditor';
import { useNewDiveBase, type NewDiveParams } from '../../features/logbook/editor/useNewDiveBase';
import { leaveLogbookScreen, LogbookScreen } from '../../features/logbook/LogbookScreen';
import { logRoutes } from '../../features/logbook/logRoutes';
import { openTab } from '../../lib/navigation';
import { showToast } from '../../services/toast';

export default function NewDiveScreen(): ReactElement {
  const { t } = useTranslation('logbook');
  const params = useLocalSearchParams<NewDiveParams>();
  const base = useNewDiveBase(params);

  function closeEditor(id: string, { date }: DiveFields): void {
    // Going back from "Next dive" would show the previous dive instead of the new one.
    if (params.previousId) openTab(routes.log);
    else leaveLogbookScreen();
    showToast(t('editor.saved'), {
      label: t('actions.nextDive'),
      onPress: () => router.push(logRoutes.nextDive({ previousId: id, date })),
    });
  }

  return (
    <LogbookScreen title={t('editor.newTitle')}>
      {(active) => (
        <DiveEditor
          active={active}
          target={{ isNew: true, base }}
          isPrefilled={Boolean(params.siteId || params.previousId)}
          onSaved={closeEditor}
        />
      )}
    </LogbookScreen>
  );
}
