import type { Post } from '@sumbi/core/posts/post';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { runAsMember } from '../../stores/signInIntentStore';
import type { CommentInputHandle } from '../feed/comments/CommentInput';
import { PostMenuSheet } from '../feed/PostMenuSheet';
import type { Reel } from './reel';
import { ReelComments } from './ReelComments';
import type { ReelHeaderSlots } from './ReelHeader';
import { ReelStage } from './ReelStage';
import { useReelNavigation } from './useReelNavigation';

interface ReelViewerProps extends ReelHeaderSlots {
  reels: Reel[];
  /** The query that `reels` comes from, for paging and refreshing. */
  posts: PagedQuery<Post>;
  initialKey?: string;
  /** True when the bottom menu covers the bottom inset. */
  isAboveMenu?: boolean;
}

/** Full-screen reels. Comments open in a sheet, or stay beside the video on a wide window. */
export function ReelViewer(props: ReelViewerProps): ReactElement | null {
  const { reels, posts, initialKey, isAboveMenu, ...headerSlots } = props;
  const { t } = useTranslation('feed');
  const { isSplit } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const navigation = useReelNavigation(reels, posts, initialKey);
  const commentInputRef = useRef<CommentInputHandle>(null);
  // A sheet keeps its post, because a refresh can change the active reel while it is open.
  const [sheet, setSheet] = useState<{ name: 'comments' | 'menu' | null; post: Post }>();
  const post = reels[navigation.activeIndex]?.post;
  if (!post) return null;

  const closeSheet = (): void => setSheet(sheet && { ...sheet, name: null });
  const openComments = (): void => {
    if (isSplit) runAsMember(() => commentInputRef.current?.focusInput());
    else setSheet({ name: 'comments', post });
  };

  return (
    <View className="flex-1 flex-row">
      <ReelStage
        {...headerSlots}
        navigation={navigation}
        bottomInset={isAboveMenu ? 0 : insets.bottom}
        onOpenComments={openComments}
        onOpenMenu={() => setSheet({ name: 'menu', post })}
      />
      {isSplit && (
        <View
          role="complementary"
          aria-label={t('comments.title')}
          className="w-[42%] max-w-[400px] border-l border-border bg-card"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={insets.top}
            style={{ flex: 1 }}
          >
            <SectionTitle title={t('comments.title')} className="min-h-[58px] px-5" />
            <ReelComments post={post} inputRef={commentInputRef} />
          </KeyboardAvoidingView>
        </View>
      )}
      {sheet && (
        <>
          <Sheet
            visible={sheet.name === 'comments'}
            title={t('comments.title')}
            contentLayout="fill"
            onClose={closeSheet}
          >
            <ReelComments post={sheet.post} onNavigate={closeSheet} />
          </Sheet>
          <PostMenuSheet post={sheet.post} visible={sheet.name === 'menu'} onClose={closeSheet} />
        </>
      )}
    </View>
  );
}
