import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { STAR_VALUES } from '../Stars';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

interface RatingFieldProps extends FieldProps {
  value: number | null;
  /** Pressing the selected star clears the rating. */
  onChange(value: number | null): void;
}

export function RatingField({ value, onChange, ...fieldProps }: RatingFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="-ml-2 flex-row">
        {STAR_VALUES.map((starValue) => {
          const isFilled = starValue <= (value ?? 0);
          return (
            <Touchable
              key={starValue}
              role="radio"
              aria-label={t('rating.stars', { count: starValue })}
              aria-checked={starValue === value}
              onPress={() => onChange(starValue === value ? null : starValue)}
              className="h-12 w-12 items-center justify-center"
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={32}
                color={isFilled ? 'resort' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
