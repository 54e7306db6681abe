import { MAX_MENU_FEATURES, MIN_MENU_FEATURES, type MenuFeature } from '@sumbi/core/accounts/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { DESTINATION_ICONS } from '../../config/destinations';

const SLOT_SIZE = 38;

/** Shows the menu that `features` would make, and whether it can be applied. */
export function MenuPreview({ features }: { features: MenuFeature[] }): ReactElement {
  const { t } = useTranslation('settings');
  const missingCount = Math.max(0, MIN_MENU_FEATURES - features.length);
  const limits = { min: MIN_MENU_FEATURES, max: MAX_MENU_FEATURES };
  return (
    <Card className="mb-4">
      <View aria-hidden className="flex-row justify-around">
        {features.map((feature, index) => (
          <IconTile
            key={feature}
            icon={DESTINATION_ICONS[feature]}
            tone={index === 0 ? 'accent' : 'neutral'}
            size={SLOT_SIZE}
          />
        ))}
        {Array.from({ length: missingCount }, (_, index) => (
          <IconTile key={index} icon="plus" tone="warning" size={SLOT_SIZE} />
        ))}
        <IconTile icon={DESTINATION_ICONS.profile} tone="neutral" size={SLOT_SIZE} />
      </View>
      {missingCount > 0 ? (
        <Notice tone="warning" message={t('menu.addMore', { count: missingCount })} />
      ) : (
        <Notice
          message={features.length === MAX_MENU_FEATURES ? t('menu.full') : t('menu.hint', limits)}
        />
      )}
    </Card>
  );
}
