import type { DiveFields } from '@sumbi/core/dives/dive';
import type { DiveProfile } from '@sumbi/core/dives/profile';
import type { MediaKind } from '@sumbi/core/media/mediaRef';
import type { PlaceSummary } from '@sumbi/core/places/place';
import {
  omitDiveFacts,
  resampleProfile,
  type DiveFactName,
  type DiveFacts,
} from '@sumbi/core/posts/diveFacts';
import type { Post, PostContent, PostType } from '@sumbi/core/posts/post';
import type { LocalMedia } from '../../services/media/localMedia';

export interface DraftItem {
  key: string;
  kind: MediaKind;
  alt: string;
  /** Null for a file that the edited post already has. */
  local: LocalMedia | null;
}

type DraftPlace = Pick<Post, 'siteId' | 'resortId' | 'place'>;

export interface PostDraft
  extends DraftPlace, Pick<Post, 'id' | 'type' | 'text' | 'rating' | 'diveFacts'> {
  items: DraftItem[];
  omittedFacts: DiveFactName[];
  /** `unconfirmed` means that the server may have the post, because its response never arrived. */
  delivery: 'unsent' | 'unconfirmed' | 'published';
  /** The route parameters that prefilled the draft, so that reloading that route resumes it. */
  presetKey?: string;
}

// Some logging programs name a site after its position.
const COORDINATE_PATTERN = /\d°|\d[.,]\d{3}/;

export const NO_PLACE: DraftPlace = { siteId: null, resortId: null, place: null };

export function createEmptyDraft(id: string): PostDraft {
  return {
    ...NO_PLACE,
    id,
    type: 'photo',
    text: '',
    rating: null,
    diveFacts: null,
    items: [],
    omittedFacts: [],
    delivery: 'unsent',
  };
}

export function createDraftFromPost(post: Post): PostDraft {
  const { id, type, text, siteId, resortId, place, rating, diveFacts } = post;
  const items = post.media.map(({ key, kind, alt }) => ({ key, kind, alt, local: null }));
  return {
    id,
    type,
    text,
    siteId,
    resortId,
    place,
    rating,
    diveFacts,
    items,
    omittedFacts: [],
    delivery: 'published',
  };
}

/** Whether the draft holds anything that would take effort to enter again. */
export function hasDraftContent({ text, items }: PostDraft): boolean {
  return text.trim() !== '' || items.length > 0;
}

/** A private site is shared by name only. */
export function convertPlace({ id, kind, name, names, isPrivate }: PlaceSummary): DraftPlace {
  return {
    siteId: kind === 'site' && !isPrivate ? id : null,
    resortId: kind === 'resort' ? id : null,
    place: { name, names },
  };
}

/** Copies what a post may carry of a dive. `site` is the dive's site, if the device knows it. */
export function convertDive(
  dive: DiveFields,
  profile: DiveProfile | undefined,
  site: PlaceSummary | undefined,
): Partial<PostDraft> {
  const { date, maxDepthM, bottomMin, waterTempC, visibilityM, placeName } = dive;
  const profileDepthsM = profile ? resampleProfile(profile) : null;
  const diveFacts: DiveFacts = {
    date,
    maxDepthM,
    bottomMin,
    waterTempC,
    visibilityM,
    profileDepthsM,
  };
  if (site && !site.isPrivate) return { ...convertPlace(site), diveFacts, omittedFacts: [] };
  const name = site?.name ?? placeName;
  const place = name && !COORDINATE_PATTERN.test(name) ? { name, names: {} } : null;
  return { ...NO_PLACE, place, diveFacts, omittedFacts: [] };
}

/** Photo and Video follow the attached files. Review and Story are the author's choice. */
export function inferPostType(type: PostType, items: DraftItem[]): PostType {
  if (type === 'review' || type === 'story' || items.length === 0) return type;
  return items.some((item) => item.kind === 'video') ? 'video' : 'photo';
}

export function buildPostContent(draft: PostDraft): PostContent {
  const { type, text, items, siteId, resortId, place, rating, diveFacts, omittedFacts } = draft;
  return {
    type,
    text,
    mediaKeys: items.map((item) => item.key),
    altTexts: items.map((item) => item.alt),
    siteId,
    resortId,
    placeName: place && !siteId && !resortId ? place.name : null,
    rating,
    diveFacts: diveFacts && omitDiveFacts(diveFacts, omittedFacts),
  };
}
