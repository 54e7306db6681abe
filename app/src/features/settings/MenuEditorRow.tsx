import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DESTINATION_ICONS } from '../../config/destinations';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { playSelectionHaptic } from '../../services/haptics';
import type { MenuEntry } from './menuDraft';

const LONG_PRESS_DELAY_MS = 250;

interface MenuEditorRowProps {
  entry: MenuEntry;
  canToggle: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle(): void;
  onMove(offset: -1 | 1): void;
}

export function MenuEditorRow(props: MenuEditorRowProps): ReactElement {
  const { entry, canToggle, isFirst, isLast, onToggle, onMove } = props;
  const { t } = useTranslation(['settings', 'common']);
  const showsIcon = !useIsNarrow();
  const drag = useReorderableDrag();
  const label = t(`common:menu.${entry.feature}`);

  function startDrag(): void {
    playSelectionHaptic();
    drag();
  }

  return (
    <View className="mb-2 min-h-14 flex-row items-center rounded-2xl border border-border bg-card pr-2">
      {/* Keyboards and screen readers use the two buttons instead of dragging. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${entry.feature}`}
        onPressIn={startDrag}
        className="min-w-12 flex-row items-center justify-center self-stretch px-2"
      >
        <Icon name="drag-vertical" color="muted" />
        {showsIcon && (
          <Icon
            name={DESTINATION_ICONS[entry.feature]}
            color={entry.isEnabled ? 'accent' : 'muted'}
          />
        )}
      </Pressable>
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        className="flex-1 justify-center self-stretch"
      >
        <Text variant="strong" color={entry.isEnabled ? 'title' : 'muted'}>
          {label}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-up"
        label={t('menu.moveUp', { label })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t('menu.moveDown', { label })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={entry.isEnabled}
        disabled={!canToggle}
        onPress={onToggle}
        className="min-h-12 min-w-12 justify-center rounded-control"
      >
        <SwitchIndicator value={entry.isEnabled} />
      </Touchable>
    </View>
  );
}
