import { MAX_PAGE_SIZE } from '@sumbi/core/contract/paging';
import type { GuideArticle } from '@sumbi/core/guides/article';
import { guideEndpoints } from '@sumbi/core/guides/endpoints';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocale } from '../../hooks/useLocale';
import { fetchAllPages } from '../../lib/fetchAllPages';
import { callApi } from '../../services/api/api';
import { playSelectionHaptic } from '../../services/haptics';
import { PERSISTED_QUERY, queryClient } from '../../services/queryClient';
import { runAsMember } from '../../stores/signInIntentStore';

const GUIDES_KEY = ['guides'];

type Bookmark = Pick<GuideArticle, 'slug' | 'bookmarked'>;

/** Returns every article whole, so that all of them read offline once the list has loaded. */
export function useGuides(): UseQueryResult<GuideArticle[]> {
  const locale = useLocale();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [...GUIDES_KEY, locale],
    queryFn: () =>
      fetchAllPages((cursor) =>
        callApi(guideEndpoints.listGuides, { query: { locale, cursor, limit: MAX_PAGE_SIZE } }),
      ),
  });
}

function setCachedBookmark({ slug, bookmarked }: Bookmark): void {
  queryClient.setQueriesData<GuideArticle[]>({ queryKey: GUIDES_KEY }, (articles) =>
    articles?.map((article) => (article.slug === slug ? { ...article, bookmarked } : article)),
  );
}

export function useToggleBookmark(): (article: GuideArticle) => void {
  const { mutate } = useMutation({
    scope: { id: 'guideBookmarks' },
    mutationFn: ({ slug, bookmarked }: Bookmark) =>
      callApi(bookmarked ? guideEndpoints.bookmarkGuide : guideEndpoints.removeGuideBookmark, {
        params: { slug },
      }),
    onMutate: setCachedBookmark,
    onError: (_error, { slug, bookmarked }) => setCachedBookmark({ slug, bookmarked: !bookmarked }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: GUIDES_KEY }),
  });
  return ({ slug, bookmarked }) =>
    runAsMember(() => {
      playSelectionHaptic();
      mutate({ slug, bookmarked: !bookmarked });
    });
}
