import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberOnly } from '../../components/MemberOnly';
import { ErrorState } from '../../components/states/ErrorState';
import { LoadingState } from '../../components/states/LoadingState';
import {
  retryOpeningLogbook,
  useActiveLogbookStore,
  type ActiveLogbook,
} from './sync/activeLogbook';
import { useActiveLogbook } from './useLogbook';

/** Renders `children` once the member's logbook is open. */
export function LogbookGate({
  children,
}: {
  children(active: ActiveLogbook): ReactNode;
}): ReactElement {
  const { t } = useTranslation('logbook');
  const active = useActiveLogbook();
  const openError = useActiveLogbookStore((state) => state.openError);

  function renderContent(): ReactNode {
    if (openError) return <ErrorState error={openError} onRetry={retryOpeningLogbook} />;
    return active ? children(active) : <LoadingState />;
  }

  return (
    <MemberOnly icon="notebook-outline" hint={t('guestHint')}>
      {renderContent}
    </MemberOnly>
  );
}
