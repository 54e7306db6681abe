import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';

const APPEARANCES = {
  synced: { icon: 'cloud-check-outline', tone: 'neutral' },
  local: { icon: 'cellphone', tone: 'warning' },
  conflict: { icon: 'call-split', tone: 'danger' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function SyncBadge({ dive }: { dive: LocalDive }): ReactElement {
  const { t } = useTranslation('logbook');
  const state = dive.refusal ? 'refused' : dive.syncState;
  return <Badge label={t(`syncStates.${state}`)} {...APPEARANCES[state]} />;
}
