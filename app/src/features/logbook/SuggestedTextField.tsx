import type { SuggestionSource } from '@sumbi/core/dives/suggestions';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { Suggestions } from './Suggestions';

const MemoizedSuggestions = memo(Suggestions);

interface SuggestedTextFieldProps {
  label: string;
  source: SuggestionSource;
  value: string;
  onChange(value: string): void;
  /** Replaces `onChange` for a suggestion. */
  onSelect?(value: string): void;
  error?: string;
}

export function SuggestedTextField(props: SuggestedTextFieldProps): ReactElement {
  const { label, source, value, onChange, onSelect = onChange, error } = props;
  // Deferred, so that a typed character is drawn before the suggestions change.
  const typedText = useDeferredValue(value);
  return (
    <View className="gap-1">
      <TextField label={label} value={value} onChangeText={onChange} error={error} />
      <MemoizedSuggestions source={source} typedText={typedText} onSelect={onSelect} />
    </View>
  );
}
