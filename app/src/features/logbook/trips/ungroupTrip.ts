import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { Trip } from '@sumbi/core/dives/trips';
import { i18n } from '../../../locales/i18n';
import { showErrorToast, showToast } from '../../../services/toast';
import type { Logbook } from '../sync/logbook';

/** Removes the trip and keeps its dives. The toast can undo it. */
export async function ungroupTrip(logbook: Logbook, trip: Trip<LocalDive>): Promise<void> {
  const diveIds = trip.dives.map((dive) => dive.id);
  const setTripName = (tripName: string | null): Promise<void> =>
    logbook.updateFields(diveIds, (fields) => ({ ...fields, tripName }));
  await setTripName(null);
  showToast(i18n.t('logbook:trips.ungrouped'), {
    label: i18n.t('actions.undo'),
    onPress: () => setTripName(trip.name).catch(showErrorToast),
  });
}
