import type { GuideCategory } from '@sumbi/core/guides/article';
import type { IconName } from '../../components/Icon';

export const CATEGORY_ICONS: Record<GuideCategory, IconName> = {
  safety: 'lifebuoy',
  equipment: 'diving-scuba-mask',
  skills: 'diving-flippers',
  marine_environment: 'turtle',
};
