import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { routes } from '../../config/routes';
import { useSubmissionStore } from './submissionStore';

/** Leads back to a post that is still being sent, or that failed, after its author left Compose. */
export function PendingPostNotice({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation('compose');
  const status = useSubmissionStore((statuses) => statuses[userId] ?? 'idle');
  if (status === 'idle' || status === 'done') return null;
  const hasFailed = status === 'failed';
  return (
    <View className="px-4 py-2">
      <Notice
        tone={hasFailed ? 'warning' : 'accent'}
        icon="cloud-upload-outline"
        message={t(hasFailed ? 'pending.failed' : 'pending.sending')}
        action={{ label: t('pending.open'), onPress: () => router.push(routes.compose()) }}
      />
    </View>
  );
}
