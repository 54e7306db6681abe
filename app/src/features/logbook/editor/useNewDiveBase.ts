import { dateSchema, idSchema } from '@sumbi/core/contract/fields';
import { buildNextDive } from '@sumbi/core/dives/nextDive';
import { getDateInZone } from '@sumbi/core/time/timeZone';
import { getDeviceDate } from '../../../lib/deviceDate';
import { usePlace } from '../../places/placeStore';
import { useDive } from '../useLogbook';
import type { DiveBase } from './diveFormValues';

export type NewDiveParams = { siteId?: string; previousId?: string; date?: string };

/** Returns the prefilled fields of a new dive. An invalid parameter is ignored. */
export function useNewDiveBase(params: NewDiveParams): DiveBase {
  const previous = useDive(params.previousId)?.fields;
  const siteId = idSchema.safeParse(params.siteId).data ?? previous?.siteId;
  const timeZone = usePlace(siteId)?.timeZone;
  const deviceDate = getDeviceDate();
  // The device's date may not have begun at the site.
  const siteDate = timeZone ? getDateInZone(new Date(), timeZone) : deviceDate;
  const today = siteDate < deviceDate ? siteDate : deviceDate;
  const date = dateSchema.safeParse(params.date).data ?? today;
  return previous ? buildNextDive(previous, date) : { date, siteId };
}
