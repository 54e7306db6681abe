import { placeEndpoints, type PersonalPlaces } from '@sumbi/core/places/endpoints';
import { applyPersonalEdit, type PersonalEdit } from '@sumbi/core/places/personalEdits';
import { onlineManager, replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { createSerialQueue } from '../../../lib/serialQueue';
import { callApi } from '../../../services/api/api';
import { isPermanentRefusal } from '../../../services/api/isPermanentRefusal';
import { createAccountValue } from '../../../services/storage/storedValue';
import { showErrorToast } from '../../../services/toast';
import { useCurrentUser } from '../../../stores/sessionStore';

export interface PersonalRecord {
  /** The server's copy with `pendingEdits` applied. */
  places: PersonalPlaces;
  /** Edits that the server has not acknowledged, oldest first. */
  pendingEdits: PersonalEdit[];
}

const EMPTY_RECORD: PersonalRecord = {
  places: { privateSites: [], wishListIds: [] },
  pendingEdits: [],
};

const usePersonalStore = create<{ recordsByUser: Record<string, PersonalRecord | undefined> }>(
  () => ({ recordsByUser: {} }),
);
const runSerially = createSerialQueue();

/** Returns the signed-in member's record. It is empty for a guest. */
export function usePersonalRecord(): PersonalRecord {
  const userId = useCurrentUser()?.id ?? '';
  return usePersonalStore((state) => state.recordsByUser[userId] ?? EMPTY_RECORD);
}

/** Rejects with a StorageError, leaving the screen unchanged, if the device refuses the write. */
function updateRecord(
  userId: string,
  update: (record: PersonalRecord) => PersonalRecord,
): Promise<PersonalRecord> {
  return runSerially(async () => {
    const storedValue = createAccountValue<PersonalRecord>(userId, 'places');
    // Storage is read each time, because another browser tab may have written to it.
    const storedRecord = (await storedValue.read()) ?? EMPTY_RECORD;
    const record = replaceEqualDeep(storedRecord, update(storedRecord));
    if (record !== storedRecord) await storedValue.write(record);
    // Unchanged parts keep their identity, so the map does not rebuild its index.
    usePersonalStore.setState(({ recordsByUser }) => ({
      recordsByUser: {
        ...recordsByUser,
        [userId]: replaceEqualDeep(recordsByUser[userId], record),
      },
    }));
    return record;
  });
}

export async function queuePersonalEdit(userId: string, edit: PersonalEdit): Promise<void> {
  await updateRecord(userId, ({ places, pendingEdits }) => ({
    places: applyPersonalEdit(places, edit),
    pendingEdits: [...pendingEdits, edit],
  }));
}

async function replaceServerCopy(userId: string, serverCopy: PersonalPlaces): Promise<void> {
  await updateRecord(userId, ({ pendingEdits }) => ({
    places: pendingEdits.reduce(applyPersonalEdit, serverCopy),
    pendingEdits,
  }));
}

/** Removes what the server already has, after a sign-out. Pending edits stay with their account. */
export function removeSyncedPersonalPlaces(userId: string): Promise<void> {
  return replaceServerCopy(userId, EMPTY_RECORD.places);
}

function sendEdit(userId: string, edit: PersonalEdit): Promise<unknown> {
  const params = { id: edit.siteId };
  const options = { asUserId: userId };
  switch (edit.type) {
    case 'putSite':
      return callApi(placeEndpoints.putPrivateSite, { params, body: edit.fields }, options);
    case 'deleteSite':
      return callApi(placeEndpoints.deletePrivateSite, { params }, options);
    case 'addToWishList':
      return callApi(placeEndpoints.addWishListSite, { params }, options);
    case 'removeFromWishList':
      return callApi(placeEndpoints.removeWishListSite, { params }, options);
  }
}

function reportFinalRefusal(error: unknown): void {
  if (!isPermanentRefusal(error)) throw error;
  // A missing site has been deleted already, so the edit has nothing left to do.
  if (error.code !== 'not_found') showErrorToast(error);
}

function removeSentEdit(record: PersonalRecord, sentEdit: PersonalEdit): PersonalRecord {
  const [firstEdit, ...laterEdits] = record.pendingEdits;
  // Another browser tab may have sent and removed it first.
  const isStillPending = JSON.stringify(firstEdit) === JSON.stringify(sentEdit);
  return isStillPending ? { ...record, pendingEdits: laterEdits } : record;
}

/** Loads the stored record. If online, it then sends the pending edits and reads the server's copy. */
export async function syncPersonalPlaces(userId: string): Promise<void> {
  let record = await updateRecord(userId, (storedRecord) => storedRecord);
  if (!onlineManager.isOnline()) return;
  while (record.pendingEdits[0]) {
    const edit = record.pendingEdits[0];
    await sendEdit(userId, edit).catch(reportFinalRefusal);
    record = await updateRecord(userId, (storedRecord) => removeSentEdit(storedRecord, edit));
  }
  const serverCopy = await callApi(placeEndpoints.getPersonalPlaces, {}, { asUserId: userId });
  await replaceServerCopy(userId, serverCopy);
}
