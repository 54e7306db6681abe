import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useTags } from '../feed/postQueries';

/** The tags of recent posts. `onSelect` receives a search query such as `#wreck`. */
export function PopularTags({ onSelect }: { onSelect(query: string): void }): ReactElement | null {
  const { t } = useTranslation('feed');
  const { data: tags } = useTags('');
  if (!tags?.length) return null;
  return (
    <View className="mt-5 max-w-[440px] items-center gap-1">
      <Text variant="label" color="muted">
        {t('search.popularTags')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {tags.map(({ label }) => (
          <Pill key={label} label={`#${label}`} onPress={() => onSelect(`#${label}`)} />
        ))}
      </View>
    </View>
  );
}
