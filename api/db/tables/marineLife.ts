import type { LocalizedText } from '@sumbi/core/contract/fields';
import type { ObservationInput } from '@sumbi/core/marineLife/observation';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { MarineRegion } from '@sumbi/core/places/regions';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../columns';

export interface MarineLifeTables {
  species: {
    id: Generated<string>;
    sequenceNo: GeneratedAlways<number>;
    scientificName: string;
    commonNames: Json<LocalizedText>;
    regions: MarineRegion[];
    credit: string | null;
  };
  observations: Omit<ObservationInput, 'photoKey'> & {
    id: string;
    ownerId: string;
    photo: Json<MediaRef>;
  };
}
