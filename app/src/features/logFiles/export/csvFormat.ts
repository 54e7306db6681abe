import type { UnitSystem } from '@sumbi/core/dives/units';
import type { CsvFormat } from '@sumbi/core/logFiles/writers/writeCsv';
import { i18n } from '../../../locales/i18n';

/** Words a CSV in the current language. */
export function createCsvFormat(units: UnitSystem): CsvFormat {
  return {
    units,
    getFieldLabel: (field) => i18n.t(`logFiles:fields.${field}`),
    getDiveTypeLabel: (diveType) => i18n.t(`logbook:diveTypes.${diveType}`),
    getCurrentLabel: (current) => i18n.t(`logbook:currents.${current}`),
  };
}
