import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RadioTileProps {
  checked: boolean;
  onPress(): void;
  children: ReactNode;
}

/** One option of a radio group, for content that is more than a label. */
export function RadioTile({ checked, onPress, children }: RadioTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center gap-2.5 rounded-control border px-3 py-2.5',
        checked ? 'border-accent bg-accentTint' : 'border-border bg-inset',
      )}
    >
      <Icon
        name={checked ? 'radiobox-marked' : 'radiobox-blank'}
        color={checked ? 'accent' : 'muted'}
      />
      {children}
    </Touchable>
  );
}
