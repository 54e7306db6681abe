import { MAX_POST_LENGTH, POST_TYPES } from '@sumbi/core/posts/post';
import { countCharacters } from '@sumbi/core/text/characters';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../lib/errorMessages';
import { playSuccessHaptic } from '../../services/haptics';
import { showErrorToast, showToast } from '../../services/toast';
import { MentionSuggestions } from '../feed/MentionSuggestions';
import { DraftDiveCard } from './DraftDiveCard';
import { isDraftLocked, type DraftEditor } from './draftEditor';
import { findInvalidFields, findMissingFields } from './draftErrors';
import type { DraftFieldProps } from './draftFieldProps';
import { DraftMediaField } from './DraftMediaField';
import { DraftPlaceCard } from './DraftPlaceCard';
import { SubmissionStatus } from './SubmissionStatus';

function DraftTextField({ draft, errors, onChange }: DraftFieldProps): ReactElement {
  const { t } = useTranslation('compose');
  const { formatNumber } = useFormatters();
  return (
    <View>
      <TextField
        multiline
        label={t('text')}
        placeholder={t(`placeholders.${draft.type}`)}
        value={draft.text}
        onChangeText={(text) => onChange({ text })}
        hint={`${formatNumber(countCharacters(draft.text))} / ${formatNumber(MAX_POST_LENGTH)}`}
        error={errors.text}
      />
      <MentionSuggestions text={draft.text} onComplete={(text) => onChange({ text })} />
    </View>
  );
}

interface PostFormProps {
  editor: DraftEditor;
  /** Called if the form is still open when the server has accepted the post. */
  onSubmitted(): void;
}

/** The form of both a new post and an edit. */
export function PostForm({ editor, onSubmitted }: PostFormProps): ReactElement {
  const { t } = useTranslation(['compose', 'feed', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { draft, submission } = useStore(editor.store);
  const [wasBlocked, setWasBlocked] = useState(false);
  const isEdit = draft.delivery === 'published';
  const isLocked = isDraftLocked(submission);
  const invalidFields = findInvalidFields(draft);
  const allErrors = { ...findMissingFields(draft), ...invalidFields };
  const hasErrors = Object.keys(allErrors).length > 0;
  const fieldProps: DraftFieldProps = {
    draft,
    // A missing value is an error only after an attempt to submit.
    errors: wasBlocked ? allErrors : invalidFields,
    onChange: (changes) => editor.changeDraft(changes),
  };

  const leaveForm = useEffectEvent(onSubmitted);
  useEffect(() => {
    if (submission.status === 'done') leaveForm();
  }, [submission.status]);

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setWasBlocked(hasErrors);
    if (hasErrors) return;
    await editor.submitDraft();
    const outcome = editor.store.getState().submission;
    if (outcome.status === 'done') {
      playSuccessHaptic();
      showToast(t(isEdit ? 'submit.saved' : 'submit.posted'));
    } else if (outcome.status === 'failed' && !navigation.isFocused()) {
      showErrorToast(t('submit.failed', { reason: describeError(outcome.error) }));
    }
  }

  const submitLabel = t(isEdit ? 'common:actions.save' : 'submit.post');
  const footer = (
    <>
      {wasBlocked && hasErrors ? (
        <Notice tone="warning" message={t('common:errors.invalid_input')} />
      ) : (
        <SubmissionStatus submission={submission} onCancel={() => editor.cancelUpload()} />
      )}
      {!isOnline && (
        <Text variant="caption" className="text-center">
          {t('submit.offline')}
        </Text>
      )}
      <Button
        label={submission.status === 'failed' ? t('common:actions.retry') : submitLabel}
        disabled={!isOnline}
        loading={isLocked}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <View pointerEvents={isLocked ? 'none' : 'auto'} className="gap-4">
        <SegmentedTabs
          options={POST_TYPES.map((value) => ({ value, label: t(`feed:types.${value}`) }))}
          value={draft.type}
          onChange={(type) => editor.changeDraft({ type })}
        />
        {draft.type === 'review' && <DraftPlaceCard {...fieldProps} />}
        <Card>
          <DraftMediaField {...fieldProps} />
          <DraftTextField {...fieldProps} />
        </Card>
        {draft.type !== 'review' && <DraftPlaceCard {...fieldProps} />}
        <DraftDiveCard {...fieldProps} />
      </View>
    </ScrollContent>
  );
}
