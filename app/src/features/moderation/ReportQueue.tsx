import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { ReportCaseState } from '@sumbi/core/moderation/endpoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../components/layout/PagedList';
import { ImageViewer } from '../../components/media/ImageViewer';
import { Pill } from '../../components/Pill';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDecideReportCase, useReportCases } from './moderationQueries';
import { ReportCaseCard } from './ReportCaseCard';

const CASE_STATES: ReportCaseState[] = ['open', 'closed'];

export function ReportQueue(): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const [caseState, setCaseState] = useState<ReportCaseState>('open');
  const [openImage, setOpenImage] = useState<MediaRef | null>(null);
  const decideCase = useDecideReportCase();
  return (
    <>
      <PagedList
        query={useReportCases(caseState)}
        header={
          <View role="radiogroup" aria-label={t('tabs.reports')} className="-mb-1.5 flex-row gap-2">
            {CASE_STATES.map((state) => (
              <Pill
                key={state}
                role="radio"
                label={t(`cases.${state}.filter`)}
                selected={state === caseState}
                onPress={() => setCaseState(state)}
              />
            ))}
          </View>
        }
        getKey={(reportCase) => reportCase.id}
        renderItem={(reportCase) => (
          <ReportCaseCard
            reportCase={reportCase}
            canDecide={isOnline && !decideCase.isPending}
            onDecide={(decision) => decideCase.mutate({ id: reportCase.id, decision })}
            onOpenImage={setOpenImage}
          />
        )}
        emptyState={{
          icon: 'shield-check-outline',
          title: t(`cases.${caseState}.emptyTitle`),
          hint: t(`cases.${caseState}.emptyHint`),
        }}
      />
      {openImage && (
        <ImageViewer isPrivate images={[openImage]} onClose={() => setOpenImage(null)} />
      )}
    </>
  );
}
