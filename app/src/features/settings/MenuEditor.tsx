import { MAX_MENU_FEATURES, menuOrderSchema, MIN_MENU_FEATURES } from '@sumbi/core/accounts/menu';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { Text } from '../../components/Text';
import { layout } from '../../config/tokens';
import { updatePreferences, usePreference } from '../../stores/preferenceStore';
import {
  canToggleEntry,
  createMenuDraft,
  listEnabledFeatures,
  toggleFeature,
  type MenuEntry,
} from './menuDraft';
import { MenuEditorRow } from './MenuEditorRow';
import { MenuPreview } from './MenuPreview';

/** Every change that leaves a valid menu is applied at once. */
export function MenuEditor(): ReactElement {
  const { t } = useTranslation('settings');
  const menuOrder = usePreference('menuOrder');
  const [draft, setDraft] = useState(() => createMenuDraft(menuOrder));
  // Only vertical movement starts the pan, which leaves the swipe-back gesture to the stack.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  function updateDraft(nextDraft: MenuEntry[]): void {
    setDraft(nextDraft);
    const result = menuOrderSchema.safeParse(listEnabledFeatures(nextDraft));
    if (result.success) updatePreferences({ menuOrder: result.data });
  }

  return (
    <>
      <ReorderableList
        data={draft}
        keyExtractor={(entry) => entry.feature}
        panGesture={panGesture}
        onReorder={({ from, to }) => updateDraft(reorderItems(draft, from, to))}
        ListHeaderComponent={
          <Text className="mb-4">
            {t('menu.hint', { min: MIN_MENU_FEATURES, max: MAX_MENU_FEATURES })}
          </Text>
        }
        contentContainerStyle={{
          width: '100%',
          maxWidth: layout.contentMaxWidth,
          alignSelf: 'center',
          padding: layout.gutter,
        }}
        renderItem={({ item, index }) => (
          <MenuEditorRow
            entry={item}
            canToggle={canToggleEntry(draft, item)}
            isFirst={index === 0}
            isLast={index === draft.length - 1}
            onToggle={() => updateDraft(toggleFeature(draft, item.feature))}
            onMove={(offset) => updateDraft(reorderItems(draft, index, index + offset))}
          />
        )}
      />
      <MenuPreview features={listEnabledFeatures(draft)} />
    </>
  );
}
