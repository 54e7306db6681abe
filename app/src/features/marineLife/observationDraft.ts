import type { LocalDive } from '@sumbi/core/dives/localDive';
import {
  observationInputSchema,
  type Observation,
  type ObservationInput,
} from '@sumbi/core/marineLife/observation';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import { parseDecimal } from '@sumbi/core/text/decimal';
import moment from 'moment';
import type { z } from 'zod';

export interface ObservationDraft extends Pick<
  Observation,
  'species' | 'candidateLabel' | 'observedAt' | 'diveLogId' | 'siteId' | 'lat' | 'lng'
> {
  photo: MediaRef | null;
  countText: string;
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
    photo: null,
    species: null,
    candidateLabel: '',
    countText: '1',
    observedAt: moment().format(),
    diveLogId: null,
    siteId: null,
    lat: null,
    lng: null,
    ...(dive && getDiveContext(dive)),
  };
}

export function convertToDraft(observation: Observation): ObservationDraft {
  return { ...observation, countText: String(observation.count) };
}

export function parseDraft(draft: ObservationDraft): z.ZodSafeParseResult<ObservationInput> {
  return observationInputSchema.safeParse({
    ...draft,
    photoKey: draft.photo?.key,
    speciesId: draft.species?.id,
    count: parseDecimal(draft.countText),
  });
}
