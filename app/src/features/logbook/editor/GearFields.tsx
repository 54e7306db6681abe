import { MAX_TANK_COUNT } from '@sumbi/core/dives/dive';
import { useContext, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Columns } from '../../../components/layout/Columns';
import { Text } from '../../../components/Text';
import { buildTankValues, type DiveFormValues } from './diveFormValues';
import { FormUnitsContext } from './formUnits';
import { NameField } from './NameField';
import { NumberField } from './NumberField';
import { TextListField } from './TextListField';
import { useLatestDiveFinder } from './useLatestDiveFinder';

function TankFields({ index, onRemove }: { index: number; onRemove(): void }): ReactElement {
  const { t } = useTranslation('logbook');
  const units = useContext(FormUnitsContext);
  const path = `tanks.${index}` as const;
  const title = t('tank.numbered', { number: index + 1 });
  return (
    <View role="group" aria-label={title} className="gap-3 rounded-[18px] bg-inset px-3 pb-3">
      <View className="-mb-3 -mr-2 flex-row items-center justify-between">
        <Text variant="strong">{title}</Text>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('editor.removeItem', { name: title })}
          onPress={onRemove}
        />
      </View>
      <Columns>
        <NumberField
          path={`${path}.startBar`}
          dependentPath={`${path}.endBar`}
          label={t('tank.startBar')}
        />
        <NumberField path={`${path}.endBar`} label={t('tank.endBar')} />
      </Columns>
      <Columns>
        <NumberField
          path={`${path}.o2Percent`}
          dependentPath={`${path}.hePercent`}
          label={t('tank.o2Percent')}
        />
        <NumberField path={`${path}.hePercent`} label={t('tank.hePercent')} />
      </Columns>
      <NumberField path={`${path}.sizeL`} label={t(`tank.size.${units}`)} />
    </View>
  );
}

export function GearFields(): ReactElement {
  const { t } = useTranslation('logbook');
  const units = useContext(FormUnitsContext);
  const findLatestDive = useLatestDiveFinder();
  const {
    fields: tanks,
    append,
    remove,
  } = useFieldArray<DiveFormValues, 'tanks'>({ name: 'tanks' });

  function addTank(): void {
    const sizeL = findLatestDive((fields) => fields.tanks.length > 0)?.tanks[0]?.sizeL;
    append(buildTankValues({ sizeL }, null, units), { shouldFocus: false });
  }

  return (
    <>
      {tanks.map((tank, index) => (
        <TankFields key={tank.id} index={index} onRemove={() => remove(index)} />
      ))}
      {tanks.length < MAX_TANK_COUNT && (
        <Button variant="secondary" icon="plus" label={t('tank.add')} onPress={addTank} />
      )}
      <NumberField path="weightKg" label={t('fields.weightKg')} />
      <NameField name="suit" />
      <TextListField
        name="equipment"
        lastUsedItems={findLatestDive((fields) => fields.equipment.length > 0)?.equipment}
      />
    </>
  );
}
