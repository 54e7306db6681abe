import { findNearest } from '@sumbi/core/places/distance';
import type { SiteProposal } from '@sumbi/core/places/proposal';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { openPlace } from '../placeRoutes';
import { PlaceRow } from '../PlaceRow';
import { usePlaces } from '../placeStore';
import { usePlaceText } from '../usePlaceText';
import { useDecideProposal } from './moderationQueries';
import { ProposalChanges } from './ProposalChanges';

const POSSIBLE_DUPLICATE_RADIUS_KM = 1;

function DuplicateWarning({ lat, lng }: { lat: number; lng: number }): ReactElement | null {
  const { t } = useTranslation('places');
  const { getName, formatDistance } = usePlaceText();
  const places = usePlaces();
  const nearestSite = useMemo(() => {
    const catalogueSites = places.filter((place) => place.kind === 'site' && !place.isPrivate);
    return findNearest(catalogueSites, { lat, lng }, POSSIBLE_DUPLICATE_RADIUS_KM);
  }, [places, lat, lng]);
  if (!nearestSite) return null;
  return (
    <Notice
      tone="warning"
      message={t('queue.possibleDuplicate', {
        name: getName(nearestSite),
        distance: formatDistance({ lat, lng }, nearestSite),
      })}
      action={{ label: t('viewDetails'), onPress: () => openPlace(nearestSite) }}
    />
  );
}

export function ProposalCard({ proposal }: { proposal: SiteProposal }): ReactElement {
  const { t } = useTranslation('places');
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const { mutate: decide, isPending, variables: decision } = useDecideProposal(proposal.id);
  const { site, kind, proposer, createdAt, note } = proposal;
  const { lat, lng } = proposal.changes;

  return (
    <Card testID="site-proposal">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`queue.kinds.${kind}`)} tone={site ? 'warning' : 'accent'} />
        <Text variant="caption">
          {proposer.displayName} · {formatRelativeTime(createdAt)}
        </Text>
      </View>
      {site && (
        <View className="-mx-4 -my-2">
          <PlaceRow place={site} onPress={openPlace} />
        </View>
      )}
      <ProposalChanges proposal={proposal} />
      {note ? <Text>{note}</Text> : null}
      {!site && lat !== undefined && lng !== undefined && <DuplicateWarning lat={lat} lng={lng} />}
      <View className="flex-row gap-3">
        <Button
          variant="danger"
          label={t('queue.reject')}
          disabled={!isOnline || isPending}
          loading={isPending && decision === 'rejected'}
          onPress={() => decide('rejected')}
          className="flex-1"
        />
        <Button
          label={t('queue.approve')}
          disabled={!isOnline || isPending}
          loading={isPending && decision === 'approved'}
          onPress={() => decide('approved')}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
