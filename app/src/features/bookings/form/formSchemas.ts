import {
  bookingInputSchema,
  sharingSchema,
  type EmergencyContact,
  type Sharing,
} from '@sumbi/core/bookings/booking';
import { z } from 'zod';

export const BLANK_CONTACT: EmergencyContact = { name: '', phone: '' };

/** A contact with both fields blank is no contact. One blank field is an error. */
function clearBlankContact<Values extends Partial<Sharing>>(values: Values): Values {
  const { name, phone } = values.emergencyContact ?? BLANK_CONTACT;
  return `${name}${phone}`.trim() === '' ? { ...values, emergencyContact: null } : values;
}

export const bookingFormSchema = z
  .transform(clearBlankContact<z.input<typeof bookingInputSchema>>)
  .pipe(bookingInputSchema);

export const sharingFormSchema = z
  .transform(clearBlankContact<z.input<typeof sharingSchema>>)
  .pipe(sharingSchema);
