import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillGroup } from '../../components/PillGroup';
import { useLocale } from '../../hooks/useLocale';
import { useCurrentUser } from '../../stores/sessionStore';
import { usePlaceLookup } from '../places/placeStore';

interface OperatedResort {
  /** Undefined when the member operates no resort. */
  resortId: string | undefined;
  /** Undefined until the catalogue holds the resort. */
  resortName: string | undefined;
  /** Null unless there are several resorts to choose from. */
  picker: ReactElement | null;
}

/** Selects one of the resorts that the member operates. The first is the default. */
export function useOperatedResort(): OperatedResort {
  const { t } = useTranslation('places');
  const locale = useLocale();
  const findPlace = usePlaceLookup();
  const resortIds = useCurrentUser()?.operatedResortIds ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const resortId = resortIds.find((id) => id === chosenId) ?? resortIds[0];
  const options = resortIds
    .flatMap((id) => findPlace(id) ?? [])
    .map((resort) => ({ value: resort.id, label: getPlaceName(resort, locale) }));
  return {
    resortId,
    resortName: options.find((option) => option.value === resortId)?.label,
    picker:
      options.length > 1 ? (
        <PillGroup
          label={t('kinds.resort')}
          options={options}
          value={resortId}
          onChange={setChosenId}
        />
      ) : null,
  };
}
