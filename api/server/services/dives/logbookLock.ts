import type { Database } from '../../lib/database';

/** Serializes the owner's dive writes until the transaction ends. Returns the last change number. */
export async function lockLogbook(transaction: Database, ownerId: string): Promise<number> {
  const { lastChangeNo } = await transaction
    .insertInto('logbooks')
    .values({ ownerId })
    .onConflict((conflict) =>
      conflict
        .column('ownerId')
        .doUpdateSet((eb) => ({ lastChangeNo: eb.ref('logbooks.lastChangeNo') })),
    )
    .returning('lastChangeNo')
    .executeTakeFirstOrThrow();
  return lastChangeNo;
}

/**
 * Reserves `count` change numbers in a locked logbook and returns the first. Numbers start from the
 * clock, so that they stay above the cursors of devices after the database is restored from a backup.
 */
export async function reserveChangeNumbers(
  transaction: Database,
  ownerId: string,
  count: number,
  now: Date,
): Promise<number> {
  const { lastChangeNo } = await transaction
    .updateTable('logbooks')
    .set((eb) => ({
      lastChangeNo: eb(
        eb.fn<number>('greatest', ['lastChangeNo', eb.val(now.getTime())]),
        '+',
        count,
      ),
    }))
    .where('ownerId', '=', ownerId)
    .returning('lastChangeNo')
    .executeTakeFirstOrThrow();
  return lastChangeNo - count + 1;
}
