import type { DateRange } from '@sumbi/core/bookings/availability';
import {
  RENTAL_ITEMS,
  type Booking,
  type BookingReason,
  type PartyMember,
  type Stay,
} from '@sumbi/core/bookings/booking';
import { getPlaceName, type NamedPlace } from '@sumbi/core/places/placeName';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { formatRangeParts } from '../../lib/formatRangeParts';
import { joinFacts } from '../../lib/joinFacts';

export interface BookingTexts {
  getGuestName(booking: Booking): string;
  getResortName(resort: NamedPlace): string;
  formatDateRange(range: DateRange): string;
  /** Returns the same text in parts, between which a line may break. */
  formatDateRangeParts(range: DateRange): string[];
  formatStay(stay: Stay): string;
  formatReason(reason: BookingReason | null, note: string): string;
  /** Returns the cert level and the rentals. */
  formatPartyDetails(member: PartyMember): string;
}

export function useBookingTexts(): BookingTexts {
  const { t } = useTranslation(['bookings', 'common']);
  const { formatDate } = useFormatters();
  const locale = useLocale();

  function formatDateRangeParts(range: DateRange): string[] {
    const isOneDay = range.startDate === range.endDate;
    return isOneDay ? [formatDate(range.startDate, 'weekday')] : formatRangeParts(range, locale);
  }

  function formatDateRange(range: DateRange): string {
    return formatDateRangeParts(range).join('');
  }

  return {
    formatDateRange,
    formatDateRangeParts,
    getGuestName: ({ guest, walkInName }) => guest?.displayName ?? walkInName ?? t('formerMember'),
    getResortName: (resort) => getPlaceName(resort, locale),
    formatStay: (stay) =>
      joinFacts([formatDateRange(stay), t('diverCount', { count: stay.divers })]),
    formatReason: (reason, note) =>
      joinFacts([reason && reason !== 'other' && t(`reasons.${reason}`), note]),
    formatPartyDetails: ({ certLevel, rentals }) =>
      joinFacts([
        certLevel && t(`common:certLevels.${certLevel}`),
        ...RENTAL_ITEMS.map((item) => rentals[item] && `${t(`rentals.${item}`)} ${rentals[item]}`),
      ]),
  };
}
