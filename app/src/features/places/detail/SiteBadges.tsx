import type { Difficulty, PlaceSummary } from '@sumbi/core/places/place';
import type { Site } from '@sumbi/core/places/site';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { Tone } from '../../../components/tones';
import { useFormatters } from '../../../hooks/useFormatters';

const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: 'success',
  moderate: 'accent',
  advanced: 'danger',
};

/** The known depth and difficulty of a site. */
export function SiteFactBadges({
  site: { maxDepthM, difficulty },
}: {
  site: PlaceSummary;
}): ReactElement {
  const { t } = useTranslation('places');
  const { formatMeasurement } = useFormatters();
  return (
    <>
      {difficulty && (
        <Badge
          icon="speedometer-medium"
          tone={DIFFICULTY_TONES[difficulty]}
          label={t(`difficulties.${difficulty}`)}
        />
      )}
      {maxDepthM !== null && (
        <Badge
          icon="arrow-collapse-down"
          tone="accent"
          label={`${t('fields.maxDepthM')} ${formatMeasurement(maxDepthM, 'length')}`}
        />
      )}
    </>
  );
}

export function SiteStatusBadge({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation('places');
  if (site.isPrivate) return <Badge icon="lock-outline" label={t('status.private')} />;
  return site.verifiedAt ? (
    <Badge icon="check-decagram-outline" tone="success" label={t('status.verified')} />
  ) : (
    <Badge icon="help-circle-outline" tone="warning" label={t('status.unverified')} />
  );
}
