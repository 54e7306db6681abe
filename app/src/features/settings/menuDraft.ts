import { MAX_MENU_FEATURES, MENU_FEATURES, type MenuFeature } from '@sumbi/core/accounts/menu';

export interface MenuEntry {
  feature: MenuFeature;
  isEnabled: boolean;
}

/** Lists every feature: those in `menuOrder` first, then the others switched off. */
export function createMenuDraft(menuOrder: MenuFeature[]): MenuEntry[] {
  const otherFeatures = MENU_FEATURES.filter((feature) => !menuOrder.includes(feature));
  return [...menuOrder, ...otherFeatures].map((feature) => ({
    feature,
    isEnabled: menuOrder.includes(feature),
  }));
}

export function listEnabledFeatures(draft: MenuEntry[]): MenuFeature[] {
  return draft.filter((entry) => entry.isEnabled).map((entry) => entry.feature);
}

/** The last enabled feature cannot be switched off, and a full menu takes no more. */
export function canToggleEntry(draft: MenuEntry[], { isEnabled }: MenuEntry): boolean {
  const enabledCount = listEnabledFeatures(draft).length;
  return isEnabled ? enabledCount > 1 : enabledCount < MAX_MENU_FEATURES;
}

export function toggleFeature(draft: MenuEntry[], feature: MenuFeature): MenuEntry[] {
  return draft.map((entry) =>
    entry.feature === feature ? { feature, isEnabled: !entry.isEnabled } : entry,
  );
}
