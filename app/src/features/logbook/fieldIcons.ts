import type { FieldGroup } from '@sumbi/core/dives/conflict';
import type { IconName } from '../../components/Icon';

export const FIELD_ICONS: Record<FieldGroup, IconName> = {
  start: 'calendar-blank-outline',
  maxDepthM: 'arrow-collapse-down',
  bottomMin: 'timer-outline',
  avgDepthM: 'arrow-collapse-vertical',
  waterTempC: 'thermometer',
  visibilityM: 'eye-outline',
  place: 'map-marker-outline',
  position: 'crosshairs-gps',
  buddies: 'account-multiple-outline',
  equipment: 'diving-scuba-mask',
  tanks: 'diving-scuba-tank',
  weightKg: 'weight',
  suit: 'tshirt-crew-outline',
  diveType: 'ferry',
  current: 'waves',
  tags: 'tag-outline',
  rating: 'star-outline',
  tripName: 'bag-suitcase-outline',
  resortName: 'storefront-outline',
  notes: 'text-long',
  media: 'image-outline',
  importedNo: 'pound',
  computerModel: 'watch',
};
