import { PERSONAL_LISTS, type PlaceFilter } from '@sumbi/core/places/mapItems';
import { DIFFICULTIES, PLACE_KINDS } from '@sumbi/core/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { toggleItem } from '../../lib/toggleItem';
import { useCurrentUser } from '../../stores/sessionStore';
import { PLACE_KIND_STYLES } from '../places/placeKinds';

const LIST_ICONS = { visited: 'check-circle-outline', wishList: 'heart-outline' } as const;

interface FilterPillsProps {
  filter: PlaceFilter;
  onChange(filter: PlaceFilter): void;
}

export function FilterPills({ filter, onChange }: FilterPillsProps): ReactElement {
  const { t } = useTranslation(['map', 'places']);
  const isMember = useCurrentUser() !== null;

  function getToggleProps<Field extends 'kinds' | 'difficulties' | 'lists'>(
    field: Field,
    value: PlaceFilter[Field][number],
  ): { role: 'checkbox'; selected: boolean; onPress(): void } {
    const values: string[] = filter[field];
    return {
      role: 'checkbox',
      selected: values.includes(value),
      onPress: () => onChange({ ...filter, [field]: toggleItem(values, value) }),
    };
  }

  return (
    <PillRow>
      {PLACE_KINDS.map((kind) => (
        <Pill
          key={kind}
          label={t(`kinds.${kind}`)}
          icon={PLACE_KIND_STYLES[kind].icon}
          {...getToggleProps('kinds', kind)}
        />
      ))}
      {DIFFICULTIES.map((difficulty) => (
        <Pill
          key={difficulty}
          label={t(`places:difficulties.${difficulty}`)}
          {...getToggleProps('difficulties', difficulty)}
        />
      ))}
      {isMember &&
        PERSONAL_LISTS.map((list) => (
          <Pill
            key={list}
            label={t(`lists.${list}`)}
            icon={LIST_ICONS[list]}
            {...getToggleProps('lists', list)}
          />
        ))}
    </PillRow>
  );
}
