import type { LocalDive } from '@sumbi/core/dives/localDive';
import { observationInputSchema, type Observation } from '@sumbi/core/marineLife/observation';
import { parseDecimal } from '@sumbi/core/text/decimal';
import moment from 'moment';
import { z } from 'zod';

export interface ObservationDraft extends Pick<
  Observation,
  'species' | 'candidateLabel' | 'observedAt' | 'diveLogId' | 'siteId' | 'lat' | 'lng'
> {
  /** Empty until a photo is uploaded. */
  photoKey: string;
  /** The typed text. */
  count: string;
}

/** Returns the draft fields that a linked dive decides. A dive without a location keeps the site. */
export function getDiveContext({ id, fields }: LocalDive): Partial<ObservationDraft> {
  const { date, entryTime, utcOffsetMin, siteId, lat, lng } = fields;
  const wallTime = moment.utc(`${date}T${entryTime ?? '12:00'}`);
  const observedAt = wallTime.utcOffset(utcOffsetMin ?? moment().utcOffset(), true).format();
  const hasLocation = siteId !== null || lat !== null;
  return { diveLogId: id, observedAt, ...(hasLocation && { siteId, lat, lng }) };
}

export function createEmptyDraft(dive: LocalDive | undefined): ObservationDraft {
  return {
    photoKey: '',
    species: null,
    candidateLabel: '',
    count: '1',
    observedAt: moment().format(),
    diveLogId: null,
    siteId: null,
    lat: null,
    lng: null,
    ...(dive && getDiveContext(dive)),
  };
}

export function convertToDraft(observation: Observation): ObservationDraft {
  return { ...observation, count: String(observation.count) };
}

export const observationDraftSchema = z
  .transform((draft: ObservationDraft): z.input<typeof observationInputSchema> => ({
    ...draft,
    speciesId: draft.species?.id,
    count: parseDecimal(draft.count) ?? NaN,
  }))
  .pipe(observationInputSchema);
