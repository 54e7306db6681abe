import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { ReportCaseState } from '@sumbi/core/moderation/endpoints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { ImageViewer } from '../../components/media/ImageViewer';
import { PillFilter } from '../../components/PillFilter';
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
          <PillFilter
            label={t('tabs.reports')}
            options={CASE_STATES.map((value) => ({ value, label: t(`cases.${value}.filter`) }))}
            value={caseState}
            onChange={setCaseState}
          />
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
