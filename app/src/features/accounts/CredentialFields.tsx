import { MAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@sumbi/core/accounts/credentials';
import { useState, type ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { FormTextField } from '../../components/fields/FormTextField';
import { applyFontScale } from '../../components/fontScale';
import { layout, typeScale } from '../../config/tokens';

interface CredentialFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label?: string;
  returnKeyType?: 'next' | 'go';
  onSubmitEditing(): void;
}

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'go' } as const;
const REVEAL_BUTTON_STYLE = { width: layout.touchTarget, height: layout.touchTarget };

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('accounts');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isRevealed}
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
          forceTextInputFocus={false}
          style={REVEAL_BUTTON_STYLE}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  return <PasswordField isNew label={t('fields.newPassword')} {...props} />;
}

export function MailCodeField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('accounts');
  const { fontSize, fontWeight } = typeScale.title;
  return (
    <FormTextField
      {...VERBATIM_INPUT}
      label={t('fields.code', { length: MAIL_CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      contentStyle={applyFontScale({
        fontSize,
        fontWeight,
        letterSpacing: 8,
        textAlign: 'center',
        minWidth: 0,
      })}
      {...props}
    />
  );
}
