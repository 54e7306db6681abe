import { createNameMatcher } from '@sumbi/core/places/placeSearch';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { ItemList } from '../../components/layout/ItemList';
import { PagedList } from '../../components/layout/PagedList';
import { ListRow } from '../../components/ListRow';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { PostList } from '../feed/PostList';
import { useTags } from '../feed/postQueries';
import { useMemberSearch } from '../members/memberQueries';
import { MemberRow } from '../members/MemberRow';
import { openPlace } from '../places/placeRoutes';
import { PlaceRow } from '../places/PlaceRow';
import { usePlaces } from '../places/placeStore';

export const SEARCH_TABS = ['posts', 'members', 'places', 'tags'] as const;
export type SearchTab = (typeof SEARCH_TABS)[number];

interface ResultsProps {
  query: string;
  emptyState: EmptyStateProps;
  onSelectTag(query: string): void;
}

function removeMarker(query: string): string {
  return query.replace(/^[@＠#＃]/, '');
}

function PostResults({ query, emptyState }: ResultsProps): ReactElement {
  const isTag = /^[#＃]\S+$/.test(query);
  return (
    <PostList
      filter={isTag ? { tag: removeMarker(query) } : { q: query }}
      emptyState={emptyState}
    />
  );
}

function MemberResults({ query, emptyState }: ResultsProps): ReactElement {
  const members = useMemberSearch(removeMarker(query));
  return (
    <PagedList
      flush
      query={members}
      getKey={(member) => member.id}
      renderItem={(member) => <MemberRow member={member} />}
      emptyState={emptyState}
    />
  );
}

/** Searches the catalogue on the device, so it works offline. */
function PlaceResults({ query, emptyState }: ResultsProps): ReactElement {
  const places = usePlaces();
  const matches = useMemo(
    () => places.filter(createNameMatcher(removeMarker(query))),
    [places, query],
  );
  return (
    <ItemList
      flush
      data={matches}
      getKey={(place) => place.id}
      renderItem={(place) => <PlaceRow place={place} onPress={openPlace} />}
      ListEmptyComponent={<EmptyState {...emptyState} />}
    />
  );
}

function TagResults({ query, emptyState, onSelectTag }: ResultsProps): ReactElement {
  const tags = useTags(query);
  return (
    <PagedList
      flush
      query={tags}
      getKey={(tag) => tag.label}
      renderItem={({ label }) => (
        <ListRow icon="pound" title={label} onPress={() => onSelectTag(`#${label}`)} />
      )}
      emptyState={emptyState}
    />
  );
}

const RESULT_LISTS: Record<SearchTab, ComponentType<ResultsProps>> = {
  posts: PostResults,
  members: MemberResults,
  places: PlaceResults,
  tags: TagResults,
};

export function SearchResults({ tab, ...props }: ResultsProps & { tab: SearchTab }): ReactElement {
  const ResultList = RESULT_LISTS[tab];
  // The key returns the list to its top for each new query.
  return <ResultList key={props.query} {...props} />;
}
