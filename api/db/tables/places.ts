import type { LocalizedText } from '@sumbi/core/contract/fields';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { MarineRegion } from '@sumbi/core/places/regions';
import type { Generated } from 'kysely';
import type { DefaultJson } from '../columns';

export interface PlaceTables {
  sites: {
    id: Generated<string>;
    ownerId: string | null;
    name: string;
    names: DefaultJson<LocalizedText>;
    lat: number;
    lng: number;
    maxDepthM: number | null;
    difficulty: 'easy' | 'moderate' | 'advanced' | null;
    region: MarineRegion | null;
    timeZone: string | null;
  };
  resorts: {
    id: Generated<string>;
    name: string;
    names: DefaultJson<LocalizedText>;
    lat: number;
    lng: number;
    timeZone: string;
    description: Generated<string>;
    services: Generated<string[]>;
    languages: Generated<string[]>;
    phone: string | null;
    contactEmail: string | null;
    website: string | null;
    photos: DefaultJson<MediaRef[]>;
    dailyCapacity: number | null;
  };
  resortOperators: { resortId: string; userId: string };
  courses: {
    id: Generated<string>;
    resortId: string;
    name: string;
    agency: string;
    priceMinor: number;
    currency: string;
    archived: Generated<boolean>;
  };
}
