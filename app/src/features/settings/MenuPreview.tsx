import { MAX_MENU_FEATURES, MIN_MENU_FEATURES, type MenuFeature } from '@sumbi/core/accounts/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { DESTINATION_ICONS } from '../../config/destinations';

const SLOT_SIZE = 40;

/** Shows the menu that `features` would make, and whether it can be applied. */
export function MenuPreview({ features }: { features: MenuFeature[] }): ReactElement {
  const { t } = useTranslation('settings');
  const missingCount = Math.max(0, MIN_MENU_FEATURES - features.length);
  return (
    <View className="items-center border-t border-border px-4 py-3">
      <View className="w-full max-w-[420px] gap-3">
        {missingCount > 0 && (
          <Notice tone="warning" message={t('menu.addMore', { count: missingCount })} />
        )}
        {features.length === MAX_MENU_FEATURES && <Notice message={t('menu.full')} />}
        <View
          aria-hidden
          className="flex-row justify-around rounded-card border border-border bg-bar p-2"
        >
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
      </View>
    </View>
  );
}
