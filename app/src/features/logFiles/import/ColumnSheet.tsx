import {
  COLUMN_DIMENSIONS,
  COLUMN_FIELDS,
  reassignColumn,
  type ColumnField,
  type CsvColumn,
} from '@sumbi/core/logFiles/csv/columnFields';
import type { CsvOptions } from '@sumbi/core/logFiles/logFile';
import { DIMENSION_UNITS, type Unit } from '@sumbi/core/logFiles/values/units';
import { ENCODINGS, type Encoding } from '@sumbi/core/text/encodings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PillGroup } from '../../../components/PillGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../lib/joinFacts';

interface ColumnRowProps {
  column: CsvColumn;
  isExpanded: boolean;
  onToggle(): void;
  onChangeField(field: ColumnField | null): void;
  onChangeUnit(unit: Unit): void;
}

function ColumnRow({
  column,
  isExpanded,
  onToggle,
  onChangeField,
  onChangeUnit,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const getLabel = (field: ColumnField | null): string =>
    t(field ? `fields.${field}` : 'columns.ignored');
  const dimension = column.field && COLUMN_DIMENSIONS[column.field];
  return (
    <View className="mx-4 border-b border-border">
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-2 py-2"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="min-w-[35%] flex-1">
            <Text variant="strong" numberOfLines={2}>
              {column.header || t('columns.unnamed')}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {column.example}
            </Text>
          </View>
          <View className="max-w-full">
            <Badge
              label={joinFacts([getLabel(column.field), column.unit])}
              tone={column.field ? 'accent' : 'neutral'}
            />
          </View>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isExpanded && (
        <View className="gap-2 pb-3">
          {dimension && (
            <PillGroup<Unit>
              label={t('columns.unit')}
              options={DIMENSION_UNITS[dimension].map((unit) => ({ value: unit, label: unit }))}
              value={column.unit}
              onChange={onChangeUnit}
            />
          )}
          <PillGroup
            label={t('columns.field')}
            options={[null, ...COLUMN_FIELDS].map((field) => ({
              value: field,
              label: getLabel(field),
            }))}
            value={column.field}
            onChange={onChangeField}
          />
        </View>
      )}
    </View>
  );
}

interface ColumnSheetProps {
  columns: CsvColumn[];
  encoding: Encoding | undefined;
  onApply(options: CsvOptions): void;
  onClose(): void;
}

/** Lets the diver say what each column of a CSV holds. */
export function ColumnSheet({
  columns: recognizedColumns,
  encoding,
  onApply,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const [columns, setColumns] = useState(recognizedColumns);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function applyColumns(): void {
    onClose();
    if (columns !== recognizedColumns) onApply({ assignments: columns });
  }

  return (
    <Sheet
      visible
      title={t('columns.title')}
      contentLayout="flush"
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={applyColumns} />}
    >
      {columns.map(
        (column, index) =>
          `${column.header}${column.example}` !== '' && (
            <ColumnRow
              key={index}
              column={column}
              isExpanded={index === expandedIndex}
              onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onChangeField={(field) => setColumns(reassignColumn(columns, index, field))}
              onChangeUnit={(unit) =>
                setColumns(columns.map((other) => (other === column ? { ...column, unit } : other)))
              }
            />
          ),
      )}
      <View className="px-4 pt-4">
        <PillGroup
          label={t('columns.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: t(`encodings.${value}`) }))}
          value={encoding}
          onChange={(value) => onApply({ encoding: value })}
        />
      </View>
    </Sheet>
  );
}
