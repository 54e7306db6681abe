import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { describeError } from '../../lib/errorMessages';
import type { Submission } from './draftEditor';

interface SubmissionStatusProps {
  submission: Submission;
  onCancel(): void;
}

export function SubmissionStatus({
  submission,
  onCancel,
}: SubmissionStatusProps): ReactElement | null {
  const { t } = useTranslation(['compose', 'common']);
  if (submission.status === 'failed') {
    const { error, interruptedUpload } = submission;
    const reason = describeError(error);
    if (!interruptedUpload || interruptedUpload.fileNumber === 1) {
      return <Notice tone="danger" message={t('submit.failed', { reason })} />;
    }
    const { fileNumber, fileCount } = interruptedUpload;
    const progress = t('submit.partlyUploaded', { uploadedCount: fileNumber - 1, fileCount });
    return <Notice tone="danger" message={`${reason}\n${progress}`} />;
  }
  if (submission.status !== 'uploading') return null;
  const { fileNumber, fileCount, fraction } = submission;
  const label = t('submit.uploading', {
    fileNumber,
    fileCount,
    percent: Math.round(fraction * 100),
  });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <Text variant="caption">{label}</Text>
        <View className="h-1 overflow-hidden rounded-full">
          <ProgressBar aria-label={label} progress={fraction} />
        </View>
      </View>
      <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
    </View>
  );
}
