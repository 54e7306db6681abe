import type { Post } from '@sumbi/core/posts/post';
import { useTranslation } from 'react-i18next';
import { routes } from '../../config/routes';
import { getServerOrigin } from '../../services/api/serverOrigin';
import { playSelectionHaptic } from '../../services/haptics';
import { shareLink } from '../../services/shareLink';
import { showErrorToast, showToast } from '../../services/toast';
import { runAsMember } from '../../stores/signInIntentStore';
import { setReaction, useReaction, type Reaction } from './reactionStore';

export interface PostActions extends Pick<Post, 'isLiked' | 'likeCount' | 'isSaved'> {
  /** Likes the post unless it is liked already, as a double tap does. */
  like(): void;
  toggleLike(): void;
  toggleSave(): void;
  share(): void;
}

/** Returns the post's state including unanswered changes. A guest's action runs after Sign-in. */
export function usePostActions(post: Post): PostActions {
  const { t } = useTranslation('feed');
  const isLiked = useReaction(post, 'isLiked');
  const isSaved = useReaction(post, 'isSaved');

  function changeReaction(reaction: Reaction, isOn: boolean): void {
    playSelectionHaptic();
    runAsMember(() => void setReaction(post.id, reaction, isOn));
  }

  async function sharePost(): Promise<void> {
    const outcome = await shareLink(`${getServerOrigin()}${routes.post(post.id)}`);
    if (outcome === 'copied') showToast(t('post.linkCopied'));
  }

  return {
    isLiked,
    isSaved,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    like: () => {
      if (!isLiked) changeReaction('isLiked', true);
    },
    toggleLike: () => changeReaction('isLiked', !isLiked),
    toggleSave: () => changeReaction('isSaved', !isSaved),
    share: () => void sharePost().catch(showErrorToast),
  };
}
