import { findPartialMention } from '@sumbi/core/posts/textTokens';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMemberSearch } from '../members/memberQueries';

const MAX_SUGGESTIONS = 6;

function MemberPills({
  query,
  onSelect,
}: {
  query: string;
  onSelect(handle: string): void;
}): ReactElement {
  const { data: members = [] } = useMemberSearch(useDebouncedValue(query));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      <View className="flex-row gap-2">
        {members.slice(0, MAX_SUGGESTIONS).map(({ id, handle, displayName }) => (
          <Pill key={id} label={`${displayName} @${handle}`} onPress={() => onSelect(handle)} />
        ))}
      </View>
    </ScrollView>
  );
}

interface MentionSuggestionsProps {
  text: string;
  onComplete(text: string): void;
}

/** Offers matching members while `text` ends in an unfinished @mention. */
export function MentionSuggestions({
  text,
  onComplete,
}: MentionSuggestionsProps): ReactElement | null {
  const mention = findPartialMention(text);
  if (!mention) return null;
  return (
    <MemberPills
      query={mention.query}
      onSelect={(handle) => onComplete(`${text.slice(0, mention.index)}@${handle} `)}
    />
  );
}
