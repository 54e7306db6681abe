import type { DiveFieldName } from '@sumbi/core/dives/difference';
import { checkDive, type CheckedDive } from '@sumbi/core/logFiles/review/checkDive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePreference } from '../../../stores/preferenceStore';
import { FormUnitsContext, getKeyboardType, useUnitLabel } from '../../logbook/editor/formUnits';
import type { NumberName } from '../../logbook/editor/numberInput';
import { describeProblem } from './importTexts';
import {
  applyRepairValues,
  describeIssues,
  formatRepairValue,
  getFieldLabel,
  isNumberName,
  type RepairValues,
} from './repairValues';

function NumberInput({ name, ...props }: TextFieldProps & { name: NumberName }): ReactElement {
  return <TextField {...props} suffix={useUnitLabel(name)} keyboardType={getKeyboardType(name)} />;
}

interface RepairFieldProps {
  name: DiveFieldName;
  value: string | null;
  error: string | undefined;
  onChange(value: string | null): void;
}

function RepairField({ name, value, error, onChange }: RepairFieldProps): ReactElement {
  const { t } = useTranslation(['logFiles', 'common']);
  const label = getFieldLabel(name);
  if (name === 'date') {
    return (
      <DateTimeField mode="date" label={label} value={value} error={error} onChange={onChange} />
    );
  }
  if (value === null) {
    if (!error) return <Notice message={t('repair.removed', { field: label })} />;
    const action = { label: t('common:actions.remove'), onPress: (): void => onChange(null) };
    return <Notice tone="danger" message={`${label}: ${error}`} action={action} />;
  }
  const inputProps = { label, value, error, onChangeText: onChange };
  return isNumberName(name) ? (
    <NumberInput name={name} {...inputProps} />
  ) : (
    <TextField multiline {...inputProps} />
  );
}

interface RepairSheetProps {
  dive: CheckedDive;
  onRepaired(dive: CheckedDive): void;
  onClose(): void;
}

function RepairForm({ dive, onRepaired, onClose }: RepairSheetProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const units = usePreference('units');
  const [values, setValues] = useState<RepairValues>({});
  const fields = applyRepairValues(dive.fields, values, units);
  const check = checkDive(fields, new Date());
  const errors = describeIssues(check.issues, units);
  const names = new Set([
    ...describeIssues(dive.issues, units).keys(),
    ...(Object.keys(values) as DiveFieldName[]),
    ...errors.keys(),
  ]);

  function applyRepair(): void {
    const problems = dive.problems.filter(({ code }) => code !== 'missing_value');
    onRepaired({ ...dive, ...check, fields, problems });
    onClose();
  }

  return (
    <FormUnitsContext value={units}>
      <Text variant="caption">
        {[t('repair.hint'), ...dive.problems.map(describeProblem)].join('\n')}
      </Text>
      {[...names].map((name) => (
        <RepairField
          key={name}
          name={name}
          value={values[name] ?? formatRepairValue(name, dive.fields, units)}
          error={errors.get(name)}
          onChange={(value) => setValues((current) => ({ ...current, [name]: value }))}
        />
      ))}
      <Button label={t('apply')} disabled={!check.validFields} onPress={applyRepair} />
    </FormUnitsContext>
  );
}

export function RepairSheet(props: RepairSheetProps): ReactElement {
  const { t } = useTranslation('logFiles');
  return (
    <Sheet visible title={t('repair.title')} onClose={props.onClose}>
      <RepairForm {...props} />
    </Sheet>
  );
}
