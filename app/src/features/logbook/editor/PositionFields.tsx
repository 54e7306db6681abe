import type { Position } from '@sumbi/core/places/distance';
import { latitudeSchema, longitudeSchema } from '@sumbi/core/places/place';
import { parseDecimal } from '@sumbi/core/text/decimal';
import { useMutation } from '@tanstack/react-query';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Columns } from '../../../components/layout/Columns';
import { isMapAvailable } from '../../map/canvas/mapAvailability';
import { locateUser } from '../../places/userPosition';
import type { DiveFormValues } from './diveFormValues';
import { NumberField } from './NumberField';
import { formatNumberInput } from './numberInput';

const PositionPickerSheet = lazy(async () => ({
  default: (await import('../../map/PositionPickerSheet')).PositionPickerSheet,
}));

export function PositionFields({ onRemoved }: { onRemoved(): void }): ReactElement {
  const { t } = useTranslation('logbook');
  const { getValues, setValue, trigger } = useFormContext<DiveFormValues>();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const locating = useMutation({ mutationFn: locateUser });

  function readPosition(): Position | null {
    const lat = latitudeSchema.safeParse(parseDecimal(getValues('lat')));
    const lng = longitudeSchema.safeParse(parseDecimal(getValues('lng')));
    return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
  }

  function setPosition(position: Position | null): void {
    setValue('lat', formatNumberInput('lat', position?.lat, 'metric'));
    setValue('lng', formatNumberInput('lng', position?.lng, 'metric'));
    void trigger(['lat', 'lng']);
  }

  return (
    <View className="gap-3">
      <Columns>
        <NumberField path="lat" dependentPath="lng" label={t('fields.lat')} />
        <NumberField path="lng" dependentPath="lat" label={t('fields.lng')} />
      </Columns>
      <View className="-mr-1 flex-row items-center gap-1">
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('editor.useLocation')}
          loading={locating.isPending}
          onPress={() =>
            locating.mutate(undefined, {
              onSuccess: (position) => position && setPosition(position),
            })
          }
          className="flex-1"
        />
        {isMapAvailable() && (
          <IconButton
            variant="outlined"
            icon="map-outline"
            label={t('editor.pickOnMap')}
            onPress={() => setIsMapOpen(true)}
          />
        )}
        <IconButton
          variant="outlined"
          icon="trash-can-outline"
          label={t('editor.removeItem', { name: t('fields.position') })}
          onPress={() => {
            setPosition(null);
            onRemoved();
          }}
        />
      </View>
      {isMapOpen && (
        <Suspense>
          <PositionPickerSheet
            visible
            initialPosition={readPosition()}
            onSelect={setPosition}
            onClose={() => setIsMapOpen(false)}
          />
        </Suspense>
      )}
    </View>
  );
}
