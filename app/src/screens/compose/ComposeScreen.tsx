import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { confirmAction } from '../../components/ConfirmHost';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { MemberOnly } from '../../components/MemberOnly';
import { LoadingState } from '../../components/states/LoadingState';
import { routes } from '../../config/routes';
import { isDraftLocked, type DraftEditor } from '../../features/compose/draftEditor';
import { createEmptyDraft, hasDraftContent } from '../../features/compose/postDraft';
import { PostForm } from '../../features/compose/PostForm';
import { useComposeEditor } from '../../features/compose/useComposeEditor';
import { useDraftPreset, type ComposeParams } from '../../features/compose/useDraftPreset';
import { openTab } from '../../lib/navigation';
import { useCurrentUser } from '../../stores/sessionStore';

function returnToFeed(): void {
  openTab({ pathname: routes.feed, params: { published: 'true' } });
}

function DraftScreen({ editor }: { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation(['compose', 'common']);
  const isDiscardable = useStore(
    editor.store,
    ({ draft, submission }) => hasDraftContent(draft) && !isDraftLocked(submission),
  );
  useDraftPreset(editor, useLocalSearchParams<ComposeParams>());

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('draft.keep'),
      destructive: true,
    });
    if (isConfirmed) editor.replaceDraft(createEmptyDraft(randomUUID()));
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isDiscardable ? t('draft.kept') : undefined}
      actions={
        isDiscardable && (
          <IconButton icon="trash-can-outline" label={t('draft.discard')} onPress={discardDraft} />
        )
      }
    >
      <PostForm editor={editor} onSubmitted={returnToFeed} />
    </Screen>
  );
}

export default function ComposeScreen(): ReactElement {
  const { t } = useTranslation('compose');
  const editor = useComposeEditor(useCurrentUser()?.id);
  if (editor) return <DraftScreen editor={editor} />;
  return (
    <Screen title={t('title')}>
      <MemberOnly icon="camera-plus-outline" hint={t('guestHint')}>
        {() => <LoadingState />}
      </MemberOnly>
    </Screen>
  );
}
