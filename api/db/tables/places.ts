import type { Locale, LocalizedText } from '@sumbi/core/contract/fields';
import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { Difficulty } from '@sumbi/core/places/place';
import type { SiteChanges, SiteProposal } from '@sumbi/core/places/proposal';
import type { MarineRegion } from '@sumbi/core/places/regions';
import type { ResortService } from '@sumbi/core/places/resort';
import type { Generated } from 'kysely';
import type { DefaultJson, DefaultTimestamp, Json, Timestamp } from '../columns';

interface SourceColumns {
  sourceId: string | null;
  credit: string | null;
  followsSource: Generated<boolean>;
}

export interface PlaceTables {
  sites: SourceColumns & {
    id: Generated<string>;
    ownerId: string | null;
    name: string;
    names: DefaultJson<LocalizedText>;
    lat: number;
    lng: number;
    maxDepthM: number | null;
    difficulty: Difficulty | null;
    region: MarineRegion | null;
    timeZone: string | null;
    description: string | null;
    descriptions: DefaultJson<LocalizedText>;
    verifiedAt: Timestamp | null;
    verifiedBy: string | null;
  };
  resorts: SourceColumns & {
    id: Generated<string>;
    name: string;
    names: DefaultJson<LocalizedText>;
    lat: number;
    lng: number;
    timeZone: string;
    description: Generated<string>;
    services: Generated<ResortService[]>;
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
  wishListSites: { userId: string; siteId: string };
  siteProposals: {
    id: string;
    siteId: string;
    proposerId: string;
    kind: SiteProposal['kind'];
    locale: Locale;
    changes: Json<SiteChanges>;
    note: Generated<string>;
    state: Generated<'open' | 'approved' | 'rejected'>;
    createdAt: DefaultTimestamp;
  };
  placeChanges: { placeId: string; changeNo: Generated<number> };
}
