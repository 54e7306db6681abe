import {
  findSuggestions,
  listUsedValues,
  type SuggestionSource,
} from '@sumbi/core/dives/suggestions';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Pill } from '../../components/Pill';
import { useDiveTexts } from './useDiveTexts';
import { useLogbookState } from './useLogbook';

interface SuggestionsProps {
  source: SuggestionSource;
  typedText: string;
  /** Values that are not offered. By default, the typed text. */
  chosenValues?: string[];
  onSelect(value: string): void;
}

/** A row of values from earlier dives that contain the typed text. */
export function Suggestions(props: SuggestionsProps): ReactElement | null {
  const { source, typedText, chosenValues = [typedText], onSelect } = props;
  const { formatPlace } = useDiveTexts();
  // Deferred, so that a save closes the editor without rebuilding its suggestions first.
  const dives = useDeferredValue(useLogbookState().orderedDives);
  const usedValues = useMemo(() => listUsedValues(dives, source), [dives, source]);
  const siteIdsByName = useMemo(() => {
    const placedDives = source === 'placeName' ? dives : [];
    return new Map(placedDives.map(({ fields }) => [fields.placeName, fields.siteId]));
  }, [dives, source]);
  const suggestions = findSuggestions(usedValues, typedText, chosenValues);
  if (suggestions.length === 0) return null;

  /** A site's name was stored in the language of that time, and is shown in the current one. */
  function formatSuggestion(value: string): string {
    const siteId = siteIdsByName.get(value) ?? null;
    return formatPlace({ siteId, placeName: value }) ?? value;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2"
    >
      {suggestions.map((value) => (
        <Pill
          key={value}
          icon="history"
          label={formatSuggestion(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}
