import { EMPTY_DIVE_FILTER, type DiveFilter } from '@sumbi/core/dives/search';
import { getUnitSymbol } from '@sumbi/core/dives/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { TextField } from '../../../components/fields/TextField';
import { Columns } from '../../../components/layout/Columns';
import { Sheet } from '../../../components/Sheet';
import { usePreference } from '../../../stores/preferenceStore';
import { formatNumberInput, parseNumberInput } from '../editor/numberInput';
import { SuggestedTextField } from '../SuggestedTextField';
import { useFilteredDives } from './useFilteredDives';

interface FilterSheetProps {
  visible: boolean;
  filter: DiveFilter;
  onApply(filter: DiveFilter): void;
  onClose(): void;
}

interface DepthLimitFieldProps {
  label: string;
  depthM: number | null;
  /** Receives NaN for text that is not a number. */
  onChange(depthM: number | null): void;
}

const TEXT_CRITERIA = [
  { name: 'place', source: 'placeName' },
  { name: 'buddy', source: 'buddyName' },
  { name: 'tag', source: 'tags' },
] as const;

function DepthLimitField({ label, depthM, onChange }: DepthLimitFieldProps): ReactElement {
  const { t } = useTranslation('logbook');
  const units = usePreference('units');
  const [text, setText] = useState(formatNumberInput('maxDepthM', depthM, units));
  return (
    <TextField
      label={label}
      suffix={getUnitSymbol('length', units)}
      keyboardType="decimal-pad"
      value={text}
      error={Number.isNaN(depthM) ? t('validation.not_a_number') : undefined}
      onChangeText={(newText) => {
        setText(newText);
        onChange(parseNumberInput('maxDepthM', newText, units));
      }}
    />
  );
}

function FilterForm({ filter: initialFilter, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('logbook');
  const [filter, setFilter] = useState(initialFilter);
  const matchCount = useFilteredDives(filter).length;

  function applyFilter(chosenFilter: DiveFilter): void {
    onApply(chosenFilter);
    onClose();
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-5 pb-4 pt-1"
      >
        <Columns>
          {(['minDepthM', 'maxDepthM'] as const).map((name) => (
            <DepthLimitField
              key={name}
              label={t(`filters.${name}`)}
              depthM={filter[name]}
              onChange={(depthM) => setFilter({ ...filter, [name]: depthM })}
            />
          ))}
        </Columns>
        <Columns minColumnWidth={160}>
          {(['fromDate', 'toDate'] as const).map((name) => (
            <DateTimeField
              key={name}
              mode="date"
              label={t(`filters.${name}`)}
              value={filter[name]}
              onChange={(date) => setFilter({ ...filter, [name]: date })}
              onClear={() => setFilter({ ...filter, [name]: null })}
            />
          ))}
        </Columns>
        {TEXT_CRITERIA.map(({ name, source }) => (
          <SuggestedTextField
            key={name}
            label={t(`filters.${name}`)}
            source={source}
            value={filter[name]}
            onChange={(text) => setFilter({ ...filter, [name]: text })}
          />
        ))}
      </ScrollView>
      <View className="flex-row gap-3 border-t border-border px-5 py-3">
        <Button
          variant="secondary"
          label={t('filters.reset')}
          onPress={() => applyFilter({ ...EMPTY_DIVE_FILTER, text: filter.text })}
        />
        <Button
          label={t('filters.apply', { count: matchCount })}
          disabled={matchCount === 0}
          onPress={() => applyFilter(filter)}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function FilterSheet(props: FilterSheetProps): ReactElement {
  const { t } = useTranslation('logbook');
  return (
    <Sheet
      visible={props.visible}
      title={t('filters.title')}
      onClose={props.onClose}
      contentLayout="fill"
    >
      <FilterForm {...props} />
    </Sheet>
  );
}
