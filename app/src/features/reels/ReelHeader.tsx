import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { MAX_COMPACT_FONT_SCALE } from '../../config/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { runAsMember } from '../../stores/signInIntentStore';
import { toggleSound, useSoundStore } from './soundStore';

export interface ReelHeaderSlots {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function openReelComposer(): void {
  runAsMember(() => router.push(routes.compose({ type: 'video' })));
}

export const ReelHeader = memo(function ReelHeader(
  props: ReelHeaderSlots & { isLoading: boolean },
): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isMuted = useSoundStore((state) => state.isMuted);
  return (
    <View
      role="banner"
      pointerEvents="box-none"
      className="pb-14"
      style={{ paddingTop: insets.top }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[colors.scrim, 'transparent']}
        style={StyleSheet.absoluteFill}
      />
      <View className="min-h-[58px] flex-row items-center px-2">
        {props.leading}
        <Text
          variant="title"
          color="onMedia"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink px-2"
        >
          {t('common:menu.reels')}
        </Text>
        {props.isLoading && (
          <ActivityIndicator aria-label={t('common:states.loading')} color={colors.onMedia} />
        )}
        <View className="ml-auto flex-row">
          <IconButton
            variant="overMedia"
            icon={isMuted ? 'volume-off' : 'volume-high'}
            label={t(isMuted ? 'turnSoundOn' : 'turnSoundOff')}
            onPress={toggleSound}
          />
          <IconButton
            variant="overMedia"
            icon="video-plus-outline"
            label={t('postReel')}
            disabled={!isOnline}
            onPress={openReelComposer}
          />
          {props.trailing}
        </View>
      </View>
      <OfflineBanner />
    </View>
  );
});
