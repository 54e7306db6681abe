import { roundPosition, type Position } from '@sumbi/core/places/distance';
import { siteFieldsSchema } from '@sumbi/core/places/site';
import type { SiteFormResult, SiteFormValues } from '@sumbi/core/places/siteForm';
import { parseDecimal } from '@sumbi/core/text/decimal';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/fields/FormTextField';
import { getKeyboardType } from '../../logbook/editor/formUnits';
import { isMapAvailable } from '../../map/canvas/mapAvailability';
import { PositionPickerSheet } from '../../map/PositionPickerSheet';
import { locateUser, useUserPositionStore } from '../userPosition';

const AXES = ['lat', 'lng'] as const;
const positionSchema = siteFieldsSchema.pick({ lat: true, lng: true });

export function PositionFields({
  form,
}: {
  form: UseFormReturn<SiteFormValues, unknown, SiteFormResult>;
}): ReactElement {
  const { t } = useTranslation('places');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLocating = useUserPositionStore((state) => state.isLocating);
  const [lat, lng] = useWatch({ control: form.control, name: AXES }).map(parseDecimal);

  function fillPosition(position: Position | null): void {
    if (!position) return;
    const rounded = roundPosition(position);
    for (const axis of AXES)
      form.setValue(axis, String(rounded[axis]), { shouldDirty: true, shouldValidate: true });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('editor.useMyPosition')}
          loading={isLocating}
          onPress={() => locateUser().then(fillPosition)}
          className="grow"
        />
        {isMapAvailable() && (
          <Button
            variant="secondary"
            icon="map-marker-outline"
            label={t('editor.pickOnMap')}
            onPress={openPicker}
            className="grow"
          />
        )}
      </View>
      <View className="flex-row gap-3">
        {AXES.map((axis) => (
          <FormTextField
            key={axis}
            control={form.control}
            name={axis}
            label={t(`editor.${axis}`)}
            hint={t(`editor.${axis}Hint`)}
            keyboardType={getKeyboardType(axis)}
            autoCorrect={false}
            className="flex-1"
          />
        ))}
      </View>
      <PositionPickerSheet
        visible={isPickerOpen}
        initialPosition={positionSchema.safeParse({ lat, lng }).data ?? null}
        onSelect={fillPosition}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
