import type { PlaceKind } from '@sumbi/core/places/place';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';

export const PLACE_KIND_STYLES = {
  site: { icon: 'waves', tone: 'accent' },
  resort: { icon: 'storefront-outline', tone: 'resort' },
} as const satisfies Record<PlaceKind, { icon: IconName; tone: Tone }>;
