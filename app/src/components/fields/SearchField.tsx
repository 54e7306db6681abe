import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONT_FAMILY } from '../../services/fonts';
import { applyFontScale } from '../fontScale';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  className,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className={clsx('justify-center', className)}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        className={clsx(
          'min-h-12 w-full rounded-full border border-inputBorder bg-card pl-11',
          value ? 'pr-12' : 'pr-3',
        )}
        style={applyFontScale({ fontFamily: FONT_FAMILY, fontSize: 16, color: colors.title })}
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="magnify" size={20} color="muted" />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('actions.clear', { label: t('actions.search') })}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
