import type { PlaceSummary } from '@sumbi/core/places/place';
import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '../../../components/fields/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useLocale';
import { PlacePickerSheet } from '../../places/PlacePickerSheet';
import { useDiveTexts } from '../useDiveTexts';
import type { DiveFormValues } from './diveFormValues';
import { NameField } from './NameField';
import { PositionFields } from './PositionFields';
import { SiteMatches } from './SiteMatches';
import { useLatestDiveFinder } from './useLatestDiveFinder';

/** A catalogue site or a free name, with or without a GPS point. All of it is optional. */
export function PlaceFields(): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const locale = useLocale();
  const { formatPlace } = useDiveTexts();
  const findLatestDive = useLatestDiveFinder();
  const { getValues, setValue } = useFormContext<DiveFormValues>();
  const { field } = useController<DiveFormValues, 'siteId'>({
    name: 'siteId',
    rules: { deps: 'date' },
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [showsPosition, setShowsPosition] = useState(getValues(['lat', 'lng']).some(Boolean));

  function setPlace(siteId: string | null, placeName: string): void {
    setValue('placeName', placeName, { shouldValidate: true });
    field.onChange(siteId);
  }

  function selectSite(site: PlaceSummary): void {
    setPlace(site.id, getPlaceName(site, locale));
  }

  function selectEarlierPlace(placeName: string): void {
    setPlace(findLatestDive((fields) => fields.placeName === placeName)?.siteId ?? null, placeName);
  }

  return (
    <View className="gap-1">
      {field.value ? (
        <Field label={t('fields.place')}>
          <View className="flex-row items-center gap-2 rounded-control bg-accentTint pl-3">
            <Icon name="map-marker-outline" size={20} color="accent" />
            <Text variant="strong" color="accent" className="flex-1">
              {formatPlace({ siteId: field.value, placeName: getValues('placeName') }) ||
                t('common:states.unknown')}
            </Text>
            <IconButton
              icon="close"
              color="accent"
              label={t('common:actions.clear', { label: t('fields.place') })}
              onPress={() => setPlace(null, '')}
            />
          </View>
        </Field>
      ) : (
        <NameField name="placeName" onSelect={selectEarlierPlace} />
      )}
      <View className="flex-row flex-wrap gap-x-2">
        {!field.value && <SiteMatches onSelect={selectSite} />}
        <Pill
          icon="map-search-outline"
          label={t('editor.chooseSite')}
          onPress={() => setIsPickerOpen(true)}
        />
        {!showsPosition && (
          <Pill
            icon="crosshairs-gps"
            label={t('fields.position')}
            onPress={() => setShowsPosition(true)}
          />
        )}
      </View>
      {showsPosition && <PositionFields onRemoved={() => setShowsPosition(false)} />}
      <PlacePickerSheet
        includesPrivate
        kinds={['site']}
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={selectSite}
      />
    </View>
  );
}
