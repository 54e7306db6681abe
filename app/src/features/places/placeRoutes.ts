import type { PlaceSummary } from '@sumbi/core/places/place';
import { router, type Href } from 'expo-router';
import { routes } from '../../config/routes';
import { runAsMember } from '../../stores/signInIntentStore';

/** Selects the posts of one place. */
export type PlaceTag = { siteId: string } | { resortId: string };
export type PlacePostsView = 'photos' | 'reviews';

export const placeRoutes = {
  newSite: '/sites/new',
  /** Edits a private site, and proposes a correction of any other. */
  editSite: (id: string): Href => `/sites/${id}/edit`,
} as const;

export function openPlace({ kind, id }: Pick<PlaceSummary, 'kind' | 'id'>): void {
  router.push(routes[kind](id));
}

export function openPlacePosts(tag: PlaceTag, view: PlacePostsView): void {
  router.push({ pathname: '/places/posts', params: { ...tag, view } });
}

/** Opens `href`, after Sign-in for a guest. */
export function openAsMember(href: Href): void {
  runAsMember(() => router.push(href));
}
