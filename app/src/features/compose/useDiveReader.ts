import { ApiError } from '@sumbi/core/contract/errors';
import { useActiveLogbook } from '../logbook/useLogbook';
import { usePlaceLookup } from '../places/placeStore';
import { convertDive, type PostDraft } from './postDraft';

/** Returns a function that reads the shareable part of a dive from the log on this device. */
export function useDiveReader(): (diveId: string) => Promise<Partial<PostDraft>> {
  const logbook = useActiveLogbook()?.logbook;
  const findPlace = usePlaceLookup();
  return async (diveId) => {
    const dive = logbook?.store.getState().divesById.get(diveId);
    if (!logbook || !dive) throw new ApiError('not_found');
    const profiles = await logbook.storage.readProfiles([diveId]);
    return convertDive(dive.fields, profiles.get(diveId), findPlace(dive.fields.siteId));
  };
}
