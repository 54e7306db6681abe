import moment from 'moment';

/** Returns today's date (YYYY-MM-DD) in the device's time zone. */
export function getDeviceDate(): string {
  return moment().format('YYYY-MM-DD');
}
