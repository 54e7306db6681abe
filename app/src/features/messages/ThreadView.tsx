import type { ReportTarget } from '@sumbi/core/moderation/report';
import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { Notice } from '../../components/Notice';
import { LoadingState } from '../../components/states/LoadingState';
import { QueryContent } from '../../components/states/QueryContent';
import { ReportSheet } from '../moderation/ReportSheet';
import { setReportingThread, useIsReportingThread } from './reportingThreadStore';
import { ThreadComposer } from './ThreadComposer';
import { useMessageHistory, useThread } from './threadQueries';
import { useMarkThreadRead } from './useMarkThreadRead';

// Keeps the chat library out of the first-load bundle.
const MessageList = lazy(async () => ({ default: (await import('./MessageList')).MessageList }));

interface ThreadViewProps {
  viewerId: string;
  threadId: string;
}

/** A thread's messages and composer, for a screen or a detail pane. */
export function ThreadView({ viewerId, threadId }: ThreadViewProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const thread = useThread(threadId).data;
  const historyQuery = useMessageHistory(threadId);
  const isReporting = useIsReportingThread(threadId);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  useMarkThreadRead(threadId, historyQuery.data?.items[0]?.sequence);
  useEffect(() => () => setReportingThread(null), []);

  function reportMessage(messageId: string): void {
    setReportingThread(null);
    setReportTarget({ type: 'message', id: messageId });
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      {isReporting && (
        <ContentColumn className="p-3">
          <Notice
            icon="flag-outline"
            message={t('thread.chooseMessage')}
            action={{ label: t('common:actions.cancel'), onPress: () => setReportingThread(null) }}
          />
        </ContentColumn>
      )}
      <QueryContent query={historyQuery}>
        {(history) => (
          <>
            <ContentColumn className="flex-1">
              <Suspense fallback={<LoadingState />}>
                <MessageList
                  viewerId={viewerId}
                  threadId={threadId}
                  thread={thread}
                  history={history}
                  onReportMessage={isReporting ? reportMessage : undefined}
                />
              </Suspense>
            </ContentColumn>
            <ThreadComposer senderId={viewerId} threadId={threadId} />
          </>
        )}
      </QueryContent>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </KeyboardAvoidingView>
  );
}
