import type { ResortApplication } from '@sumbi/core/resorts/application';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { routes } from '../../config/routes';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { joinFacts } from '../../lib/joinFacts';
import { MemberRow } from '../members/MemberRow';
import { formatPosition } from '../places/formatPosition';
import { DecisionSheet, type PendingDecision } from './DecisionSheet';
import { useOpenApplications } from './resortQueries';

interface ApplicationCardProps {
  application: ResortApplication;
  onDecide(decision: PendingDecision): void;
}

function ApplicationCard({ application, onDecide }: ApplicationCardProps): ReactElement {
  const { t } = useTranslation('resorts');
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const { resortId, kind, name, timeZone, applicant, evidence, createdAt } = application;
  return (
    <Card flush>
      <View className="flex-row items-center justify-between px-4 pb-1 pt-4">
        <Badge tone="resort" label={t(`queue.kinds.${kind}`)} />
        <Text variant="caption">{formatRelativeTime(createdAt)}</Text>
      </View>
      <ListRow
        icon="storefront-outline"
        tone="resort"
        title={name}
        subtitle={joinFacts([formatPosition(application), timeZone])}
        onPress={resortId ? () => router.push(routes.resort(resortId)) : undefined}
      />
      <MemberRow member={applicant} />
      <View className="gap-3 px-4 pb-4 pt-1">
        <Text selectable className="rounded-control bg-inset p-3">
          {evidence}
        </Text>
        <View className="flex-row gap-2">
          <Button
            variant="danger"
            label={t('queue.reject')}
            disabled={!isOnline}
            onPress={() => onDecide({ application, decision: 'rejected' })}
            className="flex-1"
          />
          <Button
            label={t('queue.approve')}
            disabled={!isOnline}
            onPress={() => onDecide({ application, decision: 'approved' })}
            className="flex-1"
          />
        </View>
      </View>
    </Card>
  );
}

/** The moderators' list of open applications to list or claim a resort. */
export function ResortApplicationQueue(): ReactElement {
  const { t } = useTranslation('resorts');
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  return (
    <>
      <PagedList
        query={useOpenApplications()}
        getKey={(application) => application.id}
        renderItem={(application) => (
          <ApplicationCard application={application} onDecide={setPendingDecision} />
        )}
        emptyState={{
          icon: 'storefront-check-outline',
          title: t('queue.emptyTitle'),
          hint: t('queue.emptyHint'),
        }}
      />
      {pendingDecision && (
        <DecisionSheet {...pendingDecision} onClose={() => setPendingDecision(null)} />
      )}
    </>
  );
}
