import type { Size } from '@sumbi/core/media/sizes';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MediaTheme } from '../../components/media/MediaTheme';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { ReelHeader, type ReelHeaderSlots } from './ReelHeader';
import { ReelPager } from './ReelPager';
import { ReelSlide } from './ReelSlide';
import { toggleSound } from './soundStore';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';
import type { ReelNavigation } from './useReelNavigation';

interface ReelStageProps extends ReelHeaderSlots {
  navigation: ReelNavigation;
  bottomInset: number;
  onOpenComments(): void;
  onOpenMenu(): void;
}

/** The video area: the pager under its header. */
export function ReelStage({
  navigation,
  leading,
  trailing,
  ...slideProps
}: ReelStageProps): ReactElement {
  const { reels, activeIndex, isLoading, stepBy } = navigation;
  const { t } = useTranslation('reels');
  const isFocused = useIsFocused();
  const { hasRail } = useWindowLayout();
  const hasStepButtons = useIsScreenReaderEnabled() || hasRail;
  const stageRef = useRef<View>(null);
  const [frame, setFrame] = useState<Size | null>(null);
  const showPrevious = (): void => stepBy(-1);
  const showNext = (): void => stepBy(1);
  useKeyboardShortcuts(
    stageRef,
    isFocused ? { ArrowUp: showPrevious, ArrowDown: showNext, m: toggleSound } : {},
  );

  return (
    <MediaTheme>
      {isFocused && <StatusBar style="light" />}
      <View
        ref={stageRef}
        testID="reel-stage"
        // A browser reports no height for a screen that another one covers.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFrame(layout)}
        className="flex-1"
      >
        {frame && (
          <ReelPager
            reels={reels}
            activeIndex={activeIndex}
            height={frame.height}
            onStep={stepBy}
            renderReel={(reel, pageState) => (
              <ReelSlide {...slideProps} {...pageState} reel={reel} frame={frame} />
            )}
          />
        )}
        <ReelHeader leading={leading} trailing={trailing} isLoading={isLoading} />
        {hasStepButtons && (
          <View className="-mt-12 mr-2 self-end">
            <IconButton
              variant="overMedia"
              icon="chevron-up"
              label={t('previous')}
              disabled={activeIndex === 0}
              onPress={showPrevious}
            />
            <IconButton
              variant="overMedia"
              icon="chevron-down"
              label={t('next')}
              onPress={showNext}
            />
          </View>
        )}
      </View>
    </MediaTheme>
  );
}
