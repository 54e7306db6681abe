import type { Post } from '@sumbi/core/posts/post';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { showErrorToast, showToast } from '../../services/toast';
import type { Reel } from './reel';

const PREFETCH_DISTANCE = 4;

export interface ReelNavigation {
  reels: Reel[];
  activeIndex: number;
  /** True while the viewer is at an end of the list and more reels are loading. */
  isLoading: boolean;
  /** Moves by 1 or -1. A step before the first reel refreshes the list. */
  stepBy(direction: number): void;
}

/** The selection follows its reel when the list changes, and keeps its index if the reel is removed. */
export function useReelNavigation(
  reels: Reel[],
  posts: PagedQuery<Post>,
  initialKey?: string,
): ReelNavigation {
  const { t } = useTranslation('reels');
  const { hasNextPage, isFetching, isError, fetchNextPage } = posts;
  const [selection, setSelection] = useState({ key: initialKey, index: 0 });
  const lastIndex = reels.length - 1;
  const foundIndex = reels.findIndex((reel) => reel.media.key === selection.key);
  const activeIndex = foundIndex >= 0 ? foundIndex : Math.min(selection.index, lastIndex);

  const isNearEnd = lastIndex - activeIndex < PREFETCH_DISTANCE;
  const needsNextPage = isNearEnd && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function stepBy(direction: number): void {
    const index = Math.max(0, activeIndex + direction);
    const fetchOptions = { cancelRefetch: false, throwOnError: true };
    if (index > lastIndex) {
      if (hasNextPage) fetchNextPage(fetchOptions).catch(showErrorToast);
      else if (!isFetching) showToast(t('caughtUp'));
      return;
    }
    if (index === activeIndex) posts.refetch(fetchOptions).catch(showErrorToast);
    // The first position has no key, so that it shows the newest reel after a refresh.
    setSelection({ index, key: index > 0 ? reels[index]?.media.key : undefined });
  }

  const isAtEnd = activeIndex === 0 || activeIndex === lastIndex;
  return { reels, activeIndex, stepBy, isLoading: isFetching && isAtEnd };
}
