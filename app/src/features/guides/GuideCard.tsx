import type { GuideArticle } from '@sumbi/core/guides/article';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { CATEGORY_ICONS } from './categoryIcons';

interface GuideCardProps {
  article: GuideArticle;
  selected?: boolean;
  onPress(): void;
}

export function GuideCard({ article, selected, onPress }: GuideCardProps): ReactElement {
  const { t } = useTranslation('guides');
  return (
    <Card selected={selected} onPress={onPress} className="flex-row items-center">
      <IconTile icon={CATEGORY_ICONS[article.category]} size={44} />
      <View className="flex-1 gap-1">
        <Text variant="strong">{article.title}</Text>
        <Text variant="caption">{article.summary}</Text>
        {article.isFallback && <Badge icon="translate" tone="warning" label={t('fallbackBadge')} />}
      </View>
      {article.bookmarked ? (
        <Icon name="bookmark" color="accent" />
      ) : (
        <Icon name="chevron-right" color="muted" />
      )}
    </Card>
  );
}
