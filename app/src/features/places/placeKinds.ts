import type { PlaceKind, PlaceSummary } from '@sumbi/core/places/place';
import { router } from 'expo-router';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { routes } from '../../config/routes';

export const PLACE_KIND_STYLES = {
  site: { icon: 'waves', tone: 'accent' },
  resort: { icon: 'home-variant-outline', tone: 'resort' },
} as const satisfies Record<PlaceKind, { icon: IconName; tone: Tone }>;

export function openPlace({ kind, id }: Pick<PlaceSummary, 'kind' | 'id'>): void {
  router.push(routes[kind](id));
}
