import {
  canKeepBoth,
  type ConflictChoice,
  type ConflictSide,
  type FieldDifference,
} from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { FieldValue } from './FieldValue';

interface DifferenceCardProps {
  difference: FieldDifference;
  versions: Record<ConflictSide, DiveFields>;
  choice: ConflictChoice | undefined;
  onChoose(choice: ConflictChoice): void;
}

/** Both values of one field, marked with the side that changed it, as a choice. */
export function DifferenceCard({
  difference: { group, changedBy },
  versions,
  choice,
  onChoose,
}: DifferenceCardProps): ReactElement {
  const { t } = useTranslation('logbook');
  const title = t(`fields.${group}`);

  function renderOption(
    option: ConflictChoice,
    isChanged: boolean,
    value?: ReactNode,
  ): ReactElement {
    const isChosen = option === choice;
    return (
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChoose(option)}
        className={clsx(
          'min-h-12 flex-row items-center gap-2.5 rounded-control border px-3 py-2',
          isChosen ? 'border-accent bg-accentTint' : 'border-border bg-inset',
        )}
      >
        <Icon
          name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
          color={isChosen ? 'accent' : 'muted'}
        />
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="label" color="body" className="shrink">
              {t(`conflict.choices.${option}`)}
            </Text>
            {isChanged && <Badge tone="warning" label={t('conflict.changed')} />}
          </View>
          {value}
        </View>
      </Touchable>
    );
  }

  function renderSide(side: ConflictSide): ReactElement {
    const value = <FieldValue group={group} fields={versions[side]} />;
    return renderOption(side, changedBy === side || changedBy === 'both', value);
  }

  return (
    <Card
      title={title}
      titleAccessory={!choice && <Badge tone="danger" label={t('conflict.chooseOne')} />}
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {renderSide('local')}
        {renderSide('server')}
        {changedBy === 'both' &&
          canKeepBoth(group, versions.local, versions.server) &&
          renderOption('both', false)}
      </View>
    </Card>
  );
}
