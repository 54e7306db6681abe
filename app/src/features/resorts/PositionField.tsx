import type { Position } from '@sumbi/core/places/distance';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { formatPosition } from '../places/formatPosition';
import { locateUser, useUserPositionStore } from '../places/userPosition';

// The map and its coastline data load only when the picker opens.
const PositionPickerSheet = lazy(async () => ({
  default: (await import('../map/PositionPickerSheet')).PositionPickerSheet,
}));

/** The `lat` and `lng` of the surrounding FormProvider, from the map or from the device. */
export function PositionField(): ReactElement {
  const { t } = useTranslation('resorts');
  const lat = useController<Partial<Position>, 'lat'>({ name: 'lat' });
  const lng = useController<Partial<Position>, 'lng'>({ name: 'lng' });
  const isLocating = useUserPositionStore((state) => state.isLocating);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const position =
    lat.field.value === undefined || lng.field.value === undefined
      ? null
      : { lat: lat.field.value, lng: lng.field.value };

  function setPosition(nextPosition: Position | null): void {
    if (!nextPosition) return;
    lng.field.onChange(nextPosition.lng);
    lat.field.onChange(nextPosition.lat);
  }

  return (
    <>
      <SelectField
        icon="map-marker-outline"
        label={t('page.position')}
        placeholder={t('page.choosePosition')}
        value={position && formatPosition(position)}
        error={lat.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('page.useLocation')}
        loading={isLocating}
        onPress={() => locateUser().then(setPosition)}
      />
      {isPickerOpen && (
        <Suspense>
          <PositionPickerSheet
            visible
            initialPosition={position}
            onSelect={setPosition}
            onClose={() => setIsPickerOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
