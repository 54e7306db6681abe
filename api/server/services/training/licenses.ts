import { ApiError } from '@sumbi/core/contract/errors';
import { isFutureDate } from '@sumbi/core/time/calendar';
import {
  MAX_LICENSES_PER_MEMBER,
  type License,
  type LicenseInput,
} from '@sumbi/core/training/license';
import { acquireNamedLock } from '../../lib/concurrency';
import type { ServerContext } from '../../lib/context';
import type { Database } from '../../lib/database';
import { attachMedia, detachMedia } from '../media/attachments';

export async function listLicenses(db: Database, ownerId: string): Promise<License[]> {
  const rows = await db
    .selectFrom('licenses')
    .leftJoin('resorts', 'resorts.id', 'licenses.verifiedResortId')
    .selectAll('licenses')
    .select(['resorts.name', 'resorts.names'])
    .where('licenses.ownerId', '=', ownerId)
    .orderBy('issuedOn', 'desc')
    .orderBy('licenses.id')
    .execute();
  return rows.map(({ verifiedResortId: resortId, verifiedAt, name, names, ...license }) => {
    const verification =
      resortId && verifiedAt && name && names
        ? { resortId, verifiedAt, resort: { name, names } }
        : null;
    return {
      ...license,
      photoKey: license.photo?.key ?? null,
      verification,
      verified: verification !== null,
    };
  });
}

export async function getLicense(db: Database, ownerId: string, id: string): Promise<License> {
  const license = (await listLicenses(db, ownerId)).find((candidate) => candidate.id === id);
  if (!license) throw new ApiError('not_found');
  return license;
}

function lockLicenses(transaction: Database, ownerId: string): Promise<void> {
  return acquireNamedLock(transaction, `licenses:${ownerId}`);
}

function matchesInput(license: License, input: LicenseInput): boolean {
  return Object.entries(input).every(
    ([name, value]) => license[name as keyof LicenseInput] === value,
  );
}

export async function putLicense(
  { db, clock }: ServerContext,
  ownerId: string,
  id: string,
  input: LicenseInput,
): Promise<License> {
  if (isFutureDate(input.issuedOn, clock.now())) {
    throw new ApiError('invalid_input', { fields: { issuedOn: 'date_in_future' } });
  }
  return db.transaction().execute(async (transaction) => {
    await lockLicenses(transaction, ownerId);
    const licenses = await listLicenses(transaction, ownerId);
    const stored = licenses.find((license) => license.id === id);
    if (stored && matchesInput(stored, input)) return stored;
    if (!stored && licenses.length >= MAX_LICENSES_PER_MEMBER)
      throw new ApiError('too_many_licenses');

    const { photoKey, ...fields } = input;
    const keys = photoKey ? [photoKey] : [];
    const [photo] = await attachMedia(transaction, {
      ownerId,
      keys,
      target: { type: 'license', id },
    });
    const values = {
      ...fields,
      photo: photo ? JSON.stringify(photo) : null,
      verifiedResortId: null,
      verifiedAt: null,
    };
    await transaction
      .insertInto('licenses')
      .values({ ...values, id, ownerId })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) => ({ ...values, revision: eb('licenses.revision', '+', 1) }))
          .where('licenses.ownerId', '=', ownerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    return getLicense(transaction, ownerId, id);
  });
}

export async function deleteLicense(db: Database, ownerId: string, id: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockLicenses(transaction, ownerId);
    await transaction
      .deleteFrom('licenses')
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    await detachMedia(transaction, { type: 'license', id });
  });
}
