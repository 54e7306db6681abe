import type { Position } from '@sumbi/core/places/distance';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { locateUser } from '../../places/userPosition';
import type { DiveFormValues } from './diveFormValues';
import { NumberField } from './NumberField';
import { formatNumberInput } from './numberInput';

export function PositionFields({ onRemoved }: { onRemoved(): void }): ReactElement {
  const { t } = useTranslation('logbook');
  const { setValue, trigger } = useFormContext<DiveFormValues>();
  const locating = useMutation({ mutationFn: locateUser });

  function setPosition(position: Position | null): void {
    setValue('lat', formatNumberInput('lat', position?.lat, 'metric'));
    setValue('lng', formatNumberInput('lng', position?.lng, 'metric'));
    void trigger(['lat', 'lng']);
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <NumberField path="lat" dependentPath="lng" label={t('fields.lat')} />
        <NumberField path="lng" dependentPath="lat" label={t('fields.lng')} />
      </View>
      <View className="flex-row items-center gap-2">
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
    </View>
  );
}
