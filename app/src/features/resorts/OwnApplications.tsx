import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useRealtime } from '../../hooks/useRealtime';
import { joinFacts } from '../../lib/joinFacts';
import { useOwnApplications } from './resortQueries';

const STATE_TONES = { open: 'warning', approved: 'success', rejected: 'danger' } as const;

/** The member's most recent applications, with the moderator's note. */
export function OwnApplications(): ReactElement | null {
  const { t } = useTranslation('resorts');
  const { formatDate } = useFormatters();
  const { data: applications = [], refetch } = useOwnApplications();
  useRealtime((frame) => {
    if (frame.type === 'notification.new') void refetch();
  });
  if (applications.length === 0) return null;
  return (
    <Card flush title={t('apply.ownTitle')} className="pb-2">
      {applications.map(({ id, name, state, decisionNote, createdAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinFacts([formatDate(createdAt), decisionNote])}
          trailing={<Badge tone={STATE_TONES[state]} label={t(`apply.states.${state}`)} />}
        />
      ))}
    </Card>
  );
}
