import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import type { Tone } from '../tones';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Scrolls only where it does not fit, as with large text in landscape. */
export function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-6 py-10"
    >
      <IconTile icon={icon} tone={tone} size={68} />
      <Text variant="heading" role="heading" aria-level={2} className="mt-2 text-center">
        {title}
      </Text>
      {hint ? (
        <Text color="muted" className="max-w-[360px] text-center">
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-40 max-w-full" />}
      {children}
    </ScrollView>
  );
}
