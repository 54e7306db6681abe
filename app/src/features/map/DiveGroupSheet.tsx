import type { DiveGroup } from '@sumbi/core/places/mapItems';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ItemList } from '../../components/layout/ItemList';
import { Sheet } from '../../components/Sheet';
import { routes } from '../../config/routes';
import { MyDiveRow } from '../places/detail/MyDiveRow';
import { useNumberedDives } from '../places/detail/useNumberedDives';
import { openPlace } from '../places/placeRoutes';
import { PlaceRow } from '../places/PlaceRow';
import { useMapItemText } from './useMapItemText';

export function DiveGroupSheet({
  group,
  onClose,
}: {
  group: DiveGroup;
  onClose(): void;
}): ReactElement {
  const { getTitle } = useMapItemText();
  const dives = useNumberedDives(useCallback((dive) => group.diveIds.includes(dive.id), [group]));

  function closeAndOpen(open: () => void): void {
    onClose();
    open();
  }

  return (
    <Sheet visible title={getTitle(group)} onClose={onClose} contentLayout="fill">
      <ItemList
        flush
        data={dives}
        getKey={({ dive }) => dive.id}
        header={
          group.site && (
            <PlaceRow place={group.site} onPress={(site) => closeAndOpen(() => openPlace(site))} />
          )
        }
        renderItem={(entry) => (
          <MyDiveRow
            {...entry}
            onPress={() => closeAndOpen(() => router.push(routes.dive(entry.dive.id)))}
          />
        )}
      />
    </Sheet>
  );
}
