import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';
import { applyFontScale } from '../../../components/fontScale';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { typeScale } from '../../../config/tokens';
import { useTheme } from '../../../hooks/useTheme';
import { FONT_FAMILY } from '../../../services/fonts';
import { FIELD_ICONS } from '../fieldIcons';
import type { DiveFormValues, DiveNumberName } from './diveFormValues';
import { getKeyboardType, MAX_NUMBER_LENGTH, useUnitLabel } from './formUnits';

interface MeasurementTileProps {
  name: 'maxDepthM' | 'bottomMin' | 'waterTempC' | 'visibilityM';
  /** The field that the keyboard's Next key moves to. */
  nextName?: DiveNumberName;
  isRequired?: boolean;
  autoFocus?: boolean;
}

export function MeasurementTile(props: MeasurementTileProps): ReactElement {
  const { name, nextName, isRequired, autoFocus } = props;
  const { t } = useTranslation('logbook');
  const { colors } = useTheme();
  const { setFocus } = useFormContext<DiveFormValues>();
  const { field, fieldState } = useController<DiveFormValues, typeof name>({
    name,
    rules: { deps: name === 'maxDepthM' ? 'avgDepthM' : undefined },
  });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const unitLabel = useUnitLabel(name);
  const error = fieldState.error?.message;
  const validBorder = isFocused ? 'border-accent' : 'border-border';
  return (
    <View className="flex-1 gap-1.5">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setFocus(name)}
        className={clsx(
          'rounded-[18px] border-2 px-3 pt-2.5',
          isRequired ? 'bg-accentTint pb-1.5' : 'bg-card',
          error ? 'border-danger' : validBorder,
        )}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name={FIELD_ICONS[name]} size={16} color="accent" />
          <Text variant="label" color="body" className="shrink">
            {t(`fields.${name}`)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          <TextInput
            ref={ref}
            aria-label={t(`fields.${name}`)}
            accessibilityHint={unitLabel}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={() => nextName && setFocus(nextName)}
            enterKeyHint={nextName ? 'next' : 'done'}
            blurOnSubmit={!nextName}
            keyboardType={getKeyboardType(name)}
            maxLength={MAX_NUMBER_LENGTH}
            autoFocus={autoFocus}
            autoCorrect={false}
            placeholder="–"
            placeholderTextColor={colors.inputBorder}
            className="min-h-12 min-w-0 flex-1 p-0 web:outline-none"
            style={applyFontScale({
              fontFamily: FONT_FAMILY,
              fontSize: typeScale[isRequired ? 'display' : 'title'].fontSize,
              fontWeight: '700',
              color: colors.title,
            })}
          />
          <Text variant="strong" color="muted">
            {unitLabel}
          </Text>
        </View>
      </Pressable>
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite" className="px-1">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
