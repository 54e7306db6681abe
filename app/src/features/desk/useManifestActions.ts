import type { Booking } from '@sumbi/core/bookings/booking';
import { countDivers, listOccupyingBookings, type Board } from '@sumbi/core/bookings/desk';
import type { Manifest } from '@sumbi/core/bookings/manifest';
import { formatPassCode } from '@sumbi/core/bookings/pass';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useLocale } from '../../hooks/useLocale';
import { LANGUAGE_TAGS } from '../../lib/formatters';
import { joinFacts } from '../../lib/joinFacts';
import { printHtml, shareFile } from '../../services/files/fileOutput';
import { showErrorToast } from '../../services/toast';
import { useBookingTexts } from '../bookings/useBookingTexts';
import { sortByGuestName } from './sortGuests';

const COLUMNS = [
  'code',
  'guest',
  'certLevel',
  'divers',
  'dates',
  'state',
  'course',
  'party',
  'emergencyContact',
  'note',
] as const;

/** Prints or exports the board's confirmed and checked-in guests. Both work offline. */
export function useManifestActions(board: Board): SheetAction[] {
  const { t } = useTranslation(['desk', 'bookings', 'common']);
  const texts = useBookingTexts();
  const locale = useLocale();

  function buildRow(booking: Booking): Manifest['rows'][number] {
    const { guestCertLevel, party, emergencyContact } = booking;
    const cells = {
      code: formatPassCode(booking.code),
      guest: texts.getGuestName(booking),
      certLevel: guestCertLevel ? t(`common:certLevels.${guestCertLevel}`) : '',
      divers: booking.divers,
      dates: texts.formatDateRange(booking),
      state: t(`bookings:states.${booking.state}`),
      course: booking.course?.name ?? '',
      party: party
        .map((member) => joinFacts([member.name, texts.formatPartyDetails(member)]))
        .join('\n'),
      emergencyContact: joinFacts([emergencyContact?.name, emergencyContact?.phone]),
      note: booking.note,
    };
    return COLUMNS.map((column) => cells[column]);
  }

  function buildManifest(): Manifest {
    const bookings = sortByGuestName(listOccupyingBookings(board));
    return {
      languageTag: LANGUAGE_TAGS[locale],
      title: joinFacts([texts.getResortName(board.resort), t('manifest.title')]),
      subtitle: texts.formatStay({
        startDate: board.date,
        endDate: board.date,
        divers: countDivers(bookings),
      }),
      headers: COLUMNS.map((column) => t(`manifest.columns.${column}`)),
      rows: bookings.map(buildRow),
    };
  }

  // The writers are imported on demand, which keeps the CSV library out of the first load.
  async function printManifest(): Promise<void> {
    const { writeManifestHtml } = await import('@sumbi/core/bookings/manifest');
    await printHtml(writeManifestHtml(buildManifest()));
  }

  async function exportManifest(): Promise<void> {
    const { writeManifestCsv } = await import('@sumbi/core/bookings/manifest');
    const content = writeManifestCsv(buildManifest());
    await shareFile({ name: `manifest-${board.date}.csv`, mimeType: 'text/csv', content });
  }

  return [
    {
      icon: 'printer-outline',
      label: t('manifest.print'),
      onPress: () => printManifest().catch(showErrorToast),
    },
    {
      icon: 'file-delimited-outline',
      label: t('manifest.export'),
      onPress: () => exportManifest().catch(showErrorToast),
    },
  ];
}
