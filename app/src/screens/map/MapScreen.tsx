import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/states/LoadingState';
import { routes } from '../../config/routes';
import { useMapCamera } from '../../features/map/cameraStore';
import { MapExplorerView } from '../../features/map/MapExplorerView';
import { PLACE_KIND_STYLES } from '../../features/places/placeKinds';
import { openAsMember, placeRoutes } from '../../features/places/placeRoutes';
import { refreshCatalogue } from '../../features/places/sync/syncTasks';
import { TabScreen } from '../../features/shell/TabScreen';

function refreshPins(): void {
  void refreshCatalogue();
}

export default function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'places']);
  const camera = useMapCamera();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  useFocusEffect(refreshPins);

  return (
    <TabScreen
      destination="map"
      action={
        <IconButton
          variant="outlined"
          icon="map-marker-plus-outline"
          label={t('add.title')}
          onPress={() => setIsAddMenuOpen(true)}
        />
      }
    >
      {camera ? <MapExplorerView camera={camera} /> : <LoadingState />}
      <ActionSheet
        visible={isAddMenuOpen}
        title={t('add.title')}
        onClose={() => setIsAddMenuOpen(false)}
        actions={[
          {
            icon: PLACE_KIND_STYLES.site.icon,
            label: t('places:editor.newTitle'),
            hint: t('add.siteHint'),
            onPress: () => openAsMember(placeRoutes.newSite),
          },
          {
            icon: PLACE_KIND_STYLES.resort.icon,
            label: t('add.resort'),
            hint: t('add.resortHint'),
            onPress: () => openAsMember(routes.applyForResort()),
          },
        ]}
      />
    </TabScreen>
  );
}
