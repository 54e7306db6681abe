import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RatingField } from '../../components/fields/RatingField';
import { SelectField } from '../../components/fields/SelectField';
import { useLocale } from '../../hooks/useLocale';
import { PlacePickerSheet } from '../places/PlacePickerSheet';
import type { DraftFieldProps } from './draftFieldProps';
import { convertPlace, NO_PLACE, type PostDraft } from './postDraft';

function getHintKey({
  type,
  place,
  siteId,
  resortId,
}: PostDraft): 'place.nameOnlyHint' | 'place.reviewHint' | null {
  if (place && !siteId && !resortId) return 'place.nameOnlyHint';
  return type === 'review' ? 'place.reviewHint' : null;
}

export function DraftPlaceCard({ draft, errors, onChange }: DraftFieldProps): ReactElement {
  const { t } = useTranslation('compose');
  const locale = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const isReview = draft.type === 'review';
  const hintKey = getHintKey(draft);
  return (
    <Card>
      <SelectField
        icon="map-marker-outline"
        label={t('place.label')}
        placeholder={t('place.choose')}
        value={draft.place && getPlaceName(draft.place, locale)}
        hint={hintKey ? t(hintKey) : undefined}
        error={errors.siteId}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(NO_PLACE)}
      />
      {(isReview || draft.place !== null || draft.rating !== null) && (
        <RatingField
          label={t(isReview ? 'place.rating' : 'place.optionalRating')}
          value={draft.rating}
          error={errors.rating}
          onChange={(rating) => onChange({ rating })}
        />
      )}
      <PlacePickerSheet
        visible={isPicking}
        includesPrivate={!isReview}
        onSelect={(place) => onChange(convertPlace(place))}
        onClose={() => setIsPicking(false)}
      />
    </Card>
  );
}
