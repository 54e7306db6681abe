import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** Shown at the end of the title row. */
  titleAccessory?: ReactNode;
  /** Removes the padding, for rows and media that reach the card's edge. */
  flush?: boolean;
  selected?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card(props: CardProps): ReactElement {
  const { children, title, titleAccessory, flush, selected, onPress, testID } = props;
  const { colors } = useTheme();
  const containerProps = {
    testID,
    style: { boxShadow: `0 8px 18px ${colors.shadow}` },
    className: clsx(
      'rounded-card border bg-card',
      selected ? 'border-accent' : 'border-border',
      flush ? 'overflow-hidden' : 'gap-3 p-4',
      props.className,
    ),
  };
  const content = (
    <>
      {title !== undefined && (
        <SectionTitle
          title={title}
          accessory={titleAccessory}
          className={clsx(flush && 'px-4 pb-1 pt-4')}
        />
      )}
      {children}
    </>
  );
  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} aria-label={props.accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
