import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DiveFormValues } from './diveFormValues';

interface FoldedCardProps {
  icon: IconName;
  title: string;
  hint: string;
  /** An error in one of these fields opens the card, so that Save is never disabled unexplained. */
  fieldNames: (keyof DiveFormValues)[];
  children: ReactNode;
}

export function FoldedCard({
  icon,
  title,
  hint,
  fieldNames,
  children,
}: FoldedCardProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { errors } = useFormState<DiveFormValues>({ name: fieldNames });
  if (!isOpen && fieldNames.some((name) => errors[name])) setIsOpen(true);
  return (
    <Card flush>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-3 p-4"
      >
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text variant="caption">{hint}</Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen && <View className="gap-3 px-4 pb-4">{children}</View>}
    </Card>
  );
}
