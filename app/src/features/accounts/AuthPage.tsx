import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SeaScene } from '../../components/SeaScene';
import { Text } from '../../components/Text';
import { layout } from '../../config/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { goBack } from '../../lib/navigation';

const SEA_HEIGHT_FRACTION = 0.38;
const MAX_SEA_HEIGHT = 380;
// Keeps the submit button below the focused field above the keyboard.
const FOCUSED_FIELD_MARGIN = 140;
const COLUMN_CLASSES = 'w-full max-w-[480px] self-center px-4';

interface AuthPageProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  children: ReactNode;
}

/** The frame of the sign-in screens: a drawn sea under an overlapping card. */
export function AuthPage({
  title,
  subtitle,
  onBack = goBack,
  children,
}: AuthPageProps): ReactElement {
  const { t } = useTranslation(['common', 'accounts']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isShort } = useWindowLayout();
  const isOnline = useIsOnline();
  const seaHeight = Math.min(useWindowDimensions().height * SEA_HEIGHT_FRACTION, MAX_SEA_HEIGHT);
  return (
    <View role="main" className="flex-1 bg-page">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + layout.gutter }}
      >
        <View
          className="justify-between pb-14"
          style={{ minHeight: seaHeight, paddingTop: insets.top }}
        >
          <View className="absolute inset-0">
            <SeaScene />
          </View>
          <View className="flex-row items-center justify-between py-2 pl-3 pr-4">
            <IconButton
              variant="overMedia"
              icon="arrow-left"
              label={t('actions.back')}
              onPress={onBack}
            />
            <View className="flex-row items-center gap-2 rounded-2xl bg-scrim py-1.5 pl-1.5 pr-3">
              <BrandMark size={28} />
              <Text variant="strong" color="onMedia">
                {t('appName')}
              </Text>
            </View>
          </View>
          <View className={COLUMN_CLASSES}>
            <View className={clsx('gap-1 px-2', !isShort && 'pt-14')}>
              <Text variant="display" color="onMedia" role="heading">
                {title}
              </Text>
              {subtitle ? <Text color="onMedia">{subtitle}</Text> : null}
            </View>
          </View>
        </View>
        <View className={`${COLUMN_CLASSES} -mt-10`}>
          <Card>
            {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('accounts:offline')} />}
            {children}
          </Card>
        </View>
      </KeyboardAwareScrollView>
      {/* Keeps the status bar legible when the card scrolls beneath it. */}
      <View
        className="absolute inset-x-0 top-0 bg-scrim opacity-50"
        style={{ height: insets.top }}
      />
    </View>
  );
}
