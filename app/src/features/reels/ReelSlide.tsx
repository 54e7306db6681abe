import type { Size } from '@sumbi/core/media/sizes';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FadeInView } from '../../components/FadeInView';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LikeBurst } from '../feed/LikeBurst';
import { usePostActions } from '../feed/usePostActions';
import type { Reel } from './reel';
import { ReelActions } from './ReelActions';
import { ReelDetails } from './ReelDetails';
import type { ReelPageState } from './ReelPager';
import { ReelPlayback } from './ReelPlayback';

/** In a lower frame the action column would reach the header. */
const MIN_COLUMN_LAYOUT_HEIGHT = 540;

interface ReelSlideProps extends ReelPageState {
  reel: Reel;
  frame: Size;
  bottomInset: number;
  onOpenComments(): void;
  onOpenMenu(): void;
}

export function ReelSlide(props: ReelSlideProps): ReactElement {
  const { reel, frame, bottomInset, isActive, isSettled, ...sheetHandlers } = props;
  const { post, media } = reel;
  const { isSplit } = useWindowLayout();
  const actions = usePostActions(post);
  const [burstCount, setBurstCount] = useState(0);
  const isCompact = frame.height < MIN_COLUMN_LAYOUT_HEIGHT;

  function likePost(): void {
    actions.like();
    setBurstCount(burstCount + 1);
  }

  return (
    <View className="flex-1 bg-media">
      <ReelPlayback
        media={media}
        frame={frame}
        bottomInset={bottomInset}
        isActive={isActive}
        hasControls={isSettled}
        onDoubleTap={likePost}
      >
        <FadeInView pointerEvents="box-none">
          <View
            pointerEvents="box-none"
            className={clsx('pl-4 pr-2', !isCompact && 'flex-row items-end justify-between gap-3')}
          >
            <View className={clsx('max-w-[460px]', !isCompact && 'flex-1')}>
              <ReelDetails post={post} hasCaption={!isCompact && !isSplit} />
            </View>
            <ReelActions
              {...sheetHandlers}
              actions={actions}
              commentCount={post.commentCount}
              isRow={isCompact}
            />
          </View>
        </FadeInView>
      </ReelPlayback>
      {burstCount > 0 && <LikeBurst key={burstCount} />}
    </View>
  );
}
