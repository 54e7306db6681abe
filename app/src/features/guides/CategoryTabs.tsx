import { GUIDE_CATEGORIES, type GuideCategory } from '@sumbi/core/guides/article';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFontScale } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_ICONS } from './categoryIcons';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface CategoryTabsProps {
  value: GuideCategory;
  onChange(category: GuideCategory): void;
}

export function CategoryTabs({ value, onChange }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation('guides');
  const hasTwoColumns = useFontScale() <= MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {GUIDE_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(category)}
            className={clsx(
              'min-h-14 grow flex-row items-center gap-2.5 rounded-control border px-3 py-2',
              hasTwoColumns ? 'basis-[45%]' : 'basis-full',
              isSelected ? 'border-accent bg-accent' : 'border-border bg-card',
            )}
          >
            <Icon name={CATEGORY_ICONS[category]} color={isSelected ? 'onAccent' : 'accent'} />
            <Text variant="label" color={isSelected ? 'onAccent' : 'title'} className="shrink">
              {t(`categories.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
