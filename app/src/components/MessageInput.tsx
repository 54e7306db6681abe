import { clsx } from 'clsx';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { FONT_FAMILY } from '../services/fonts';
import { applyFontScale } from './fontScale';
import { Icon } from './Icon';
import { ContentColumn } from './layout/ContentColumn';
import { getMessageInputProps } from './messageInputProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MessageInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  onSend(): void;
  /** Disables sending, for example while offline. Typing stays possible. */
  disabled?: boolean;
  isSending?: boolean;
  /** Allows sending without text. */
  hasAttachment?: boolean;
  /** Shown above the row. It also disables sending. */
  error?: string;
  /** A control before the text field. */
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A growing text field with a send button. The parent keeps it above the keyboard. */
export function MessageInput({ ref, ...props }: MessageInputProps): ReactElement {
  const { label, value, onChangeText, disabled, isSending, hasAttachment, error, leading } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasContent = value.trim() !== '' || hasAttachment;
  const canSend = hasContent && !disabled && !isSending && !error;

  function sendIfAllowed(): void {
    if (canSend) props.onSend();
  }

  return (
    <View className="border-t border-border bg-bar">
      <ContentColumn className="p-2">
        {error ? (
          <Text variant="caption" color="danger" role="alert" className="px-3 pb-1.5">
            {error}
          </Text>
        ) : null}
        <View className={clsx('flex-row items-end gap-1', !leading && 'pl-2')}>
          {leading}
          <TextInput
            ref={ref}
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.muted}
            value={value}
            onChangeText={onChangeText}
            className={clsx(
              'max-h-32 min-h-12 min-w-0 flex-1 rounded-3xl border bg-inset px-4 py-3 web:[field-sizing:content]',
              error ? 'border-danger' : 'border-inputBorder',
            )}
            style={applyFontScale({
              fontFamily: FONT_FAMILY,
              fontSize: 16,
              lineHeight: 22,
              color: colors.title,
            })}
            {...getMessageInputProps(sendIfAllowed)}
          />
          <Touchable
            aria-label={t('actions.send')}
            aria-busy={isSending}
            disabled={!canSend}
            onPress={sendIfAllowed}
            className="h-12 w-12 items-center justify-center"
          >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
              {isSending ? (
                <ActivityIndicator aria-hidden color={colors.onAccent} />
              ) : (
                <Icon name="arrow-up" color="onAccent" />
              )}
            </View>
          </Touchable>
        </View>
      </ContentColumn>
    </View>
  );
}
