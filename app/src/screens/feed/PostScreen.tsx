import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { routes } from '../../config/routes';
import { PostDetail } from '../../features/feed/PostDetail';
import { goBack } from '../../lib/navigation';

function closePost(): void {
  goBack(routes.feed);
}

export default function PostScreen(): ReactElement {
  const { t } = useTranslation('feed');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('post.title')} onBack={closePost}>
      <PostDetail key={id} postId={id} onRemoved={closePost} />
    </Screen>
  );
}
