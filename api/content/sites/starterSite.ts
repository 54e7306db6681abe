import type { Locale } from '@sumbi/core/contract/fields';
import type { MarineRegion } from '@sumbi/core/places/regions';
import type { SiteFields } from '@sumbi/core/places/site';

interface StarterSite {
  /** Determines the site's id, so it must never change. */
  slug: string;
  facts: Omit<SiteFields, 'name' | 'description'>;
  names: Record<Locale, string>;
  descriptions: Record<Locale, string>;
}

export interface StarterSiteGroup {
  timeZone: string;
  region: MarineRegion;
  sites: StarterSite[];
}
