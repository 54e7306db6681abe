import type { PlaceSummary } from '@sumbi/core/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { routes } from '../../../config/routes';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { openAsMember } from '../placeRoutes';

interface PlaceActionButtonProps {
  place: PlaceSummary;
  className?: string;
}

/** The main action of a place: logging a dive at a site, or booking a resort that has an operator. */
export function PlaceActionButton({
  place,
  className,
}: PlaceActionButtonProps): ReactElement | null {
  const { t } = useTranslation('places');
  const isOnline = useIsOnline();
  const isSite = place.kind === 'site';
  if (!isSite && !place.isBookable) return null;

  function openAction(): void {
    openAsMember(isSite ? routes.newDive({ siteId: place.id }) : routes.bookResort(place.id));
  }

  return (
    <Button
      icon={isSite ? 'plus' : 'calendar-check-outline'}
      label={t(isSite ? 'site.logDive' : 'resort.book')}
      disabled={!isSite && !isOnline}
      onPress={openAction}
      className={className}
    />
  );
}
