import { postEndpoints } from '@sumbi/core/posts/endpoints';
import type { Post } from '@sumbi/core/posts/post';
import { isCancel } from 'axios';
import { createStore, type StoreApi } from 'zustand';
import { callApi } from '../../services/api/api';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { uploadMedia } from '../../services/media/uploadMedia';
import type { StoredValue } from '../../services/storage/storedValue';
import { showErrorToast } from '../../services/toast';
import { cacheSubmittedPost } from '../feed/postCache';
import { buildPostContent, type PostDraft } from './postDraft';

interface UploadProgress {
  status: 'uploading';
  fileNumber: number;
  fileCount: number;
  fraction: number;
}

export type Submission =
  | { status: 'idle' }
  | UploadProgress
  | { status: 'sending' }
  | { status: 'failed'; error: unknown; interruptedUpload?: UploadProgress }
  | { status: 'done' };

interface EditorState {
  draft: PostDraft;
  submission: Submission;
}

export function isDraftLocked({ status }: Submission): boolean {
  return status !== 'idle' && status !== 'failed';
}

function listLocalMedia(draft: PostDraft): LocalMedia[] {
  return draft.items.flatMap((item) => item.local ?? []);
}

/** A draft and its submission. It lives outside React, so an upload outlasts the screen. */
export class DraftEditor {
  readonly store: StoreApi<EditorState>;
  private uploadController = new AbortController();

  /** Without `storage`, the draft is kept only in memory. */
  constructor(
    readonly userId: string,
    draft: PostDraft,
    private readonly storage?: StoredValue<PostDraft>,
  ) {
    this.store = createStore<EditorState>(() => ({ draft, submission: { status: 'idle' } }));
  }

  changeDraft(changes: Partial<PostDraft>): void {
    const { draft, submission } = this.store.getState();
    if (!isDraftLocked(submission)) void this.saveDraft({ ...draft, ...changes });
  }

  replaceDraft(nextDraft: PostDraft): void {
    if (isDraftLocked(this.store.getState().submission)) return;
    this.setSubmission({ status: 'idle' });
    void this.saveDraft(nextDraft);
  }

  cancelUpload(): void {
    this.uploadController.abort();
  }

  /** Uploads the files that the server lacks, then sends the post. A concurrent call does nothing. */
  async submitDraft(): Promise<void> {
    const { draft, submission } = this.store.getState();
    if (isDraftLocked(submission)) return;
    this.setSubmission({ status: 'sending' });
    try {
      await this.uploadFiles(listLocalMedia(draft));
      this.setSubmission({ status: 'sending' });
      const post = await this.sendPost(draft);
      cacheSubmittedPost(post, { isNew: draft.delivery !== 'published' });
      await this.storage?.remove();
      await Promise.all(listLocalMedia(draft).map(deleteLocalMedia));
      this.setSubmission({ status: 'done' });
    } catch (error) {
      const progress = this.store.getState().submission;
      const interruptedUpload = progress.status === 'uploading' ? progress : undefined;
      this.setSubmission(
        isCancel(error) ? { status: 'idle' } : { status: 'failed', error, interruptedUpload },
      );
    } finally {
      // Silences progress events that a native upload task delivers after it has ended.
      this.cancelUpload();
    }
  }

  private setSubmission(submission: Submission): void {
    this.store.setState({ submission });
  }

  /** Also deletes the files that `draft` drops. A storage failure does not prevent sending. */
  private async saveDraft(draft: PostDraft): Promise<void> {
    const droppedFiles = listLocalMedia(this.store.getState().draft).filter(
      (file) => !draft.items.some((item) => item.key === file.id),
    );
    this.store.setState({ draft });
    await this.storage?.write(draft).catch(showErrorToast);
    await Promise.all(droppedFiles.map(deleteLocalMedia));
  }

  private async uploadFiles(files: LocalMedia[]): Promise<void> {
    this.uploadController = new AbortController();
    const { signal } = this.uploadController;
    const totalBytes = files.reduce((sum, file) => sum + file.bytes, 0);
    let completedBytes = 0;
    for (const [index, file] of files.entries()) {
      const onProgress = (fileFraction: number): void => {
        if (signal.aborted) return;
        const fraction = (completedBytes + file.bytes * fileFraction) / totalBytes;
        this.setSubmission({
          status: 'uploading',
          fileNumber: index + 1,
          fileCount: files.length,
          fraction,
        });
      };
      onProgress(0);
      await uploadMedia(file, { userId: this.userId, signal, onProgress });
      completedBytes += file.bytes;
    }
  }

  private async sendPost(draft: PostDraft): Promise<Post> {
    const { id, delivery } = draft;
    const content = buildPostContent(draft);
    const options = { asUserId: this.userId };
    if (delivery !== 'published') {
      await this.saveDraft({ ...draft, delivery: 'unconfirmed' });
      const post = await callApi(postEndpoints.createPost, { body: { id, ...content } }, options);
      if (delivery === 'unsent') return post;
    }
    // A repeated create returns the first attempt's post, which lacks any changes made since.
    return callApi(postEndpoints.updatePost, { params: { id }, body: content }, options);
  }
}
