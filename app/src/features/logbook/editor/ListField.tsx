import type { SuggestionSource } from '@sumbi/core/dives/suggestions';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '../../../components/fields/TextField';
import { Pill } from '../../../components/Pill';
import { Suggestions } from '../Suggestions';

interface ListFieldProps {
  label: string;
  placeholder: string;
  source: SuggestionSource;
  items: { name: string; label: string }[];
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onAddText(): void;
  onAddSuggestion(name: string): void;
  onRemove(index: number): void;
  /** Pills for other ways to add items. */
  children?: ReactNode;
}

/** A list of short texts, added by typing or from earlier dives and shown as removable pills. */
export function ListField(props: ListFieldProps): ReactElement {
  const { label, placeholder, source, items, text, error, children } = props;
  const { t } = useTranslation('logbook');
  const typedName = text.trim();
  return (
    <View>
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        error={error}
        onChangeText={props.onChangeText}
        onSubmitEditing={props.onAddText}
        blurOnSubmit={false}
        enterKeyHint="done"
        className="mb-1"
      />
      <View className="flex-row flex-wrap gap-x-2">
        {items.map((item, index) => (
          <Pill
            key={`${index}:${item.name}`}
            selected
            icon="close"
            label={item.label}
            accessibilityLabel={t('editor.removeItem', { name: item.label })}
            onPress={() => props.onRemove(index)}
          />
        ))}
        {typedName !== '' && (
          <Pill
            icon="plus"
            label={t('editor.addItem', { name: typedName })}
            onPress={props.onAddText}
          />
        )}
        {children}
      </View>
      <Suggestions
        source={source}
        typedText={text}
        chosenValues={items.map((item) => item.name)}
        onSelect={props.onAddSuggestion}
      />
    </View>
  );
}
