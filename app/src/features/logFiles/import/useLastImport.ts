import { useEffect, useMemo, useState } from 'react';
import { createAccountValue } from '../../../services/storage/storedValue';
import { showErrorToast } from '../../../services/toast';
import type { ImportReceipt } from './importTransaction';

/** The receipt of the account's latest import on this device. It survives a restart. */
export function useLastImport(
  userId: string,
): [ImportReceipt | null, (receipt: ImportReceipt | null) => Promise<void>] {
  const storedReceipt = useMemo(
    () => createAccountValue<ImportReceipt>(userId, 'lastImport'),
    [userId],
  );
  const [receipt, setReceipt] = useState<ImportReceipt | null>(null);
  useEffect(() => {
    storedReceipt.read().then(setReceipt, showErrorToast);
  }, [storedReceipt]);

  function storeReceipt(nextReceipt: ImportReceipt | null): Promise<void> {
    setReceipt(nextReceipt);
    return nextReceipt ? storedReceipt.write(nextReceipt) : storedReceipt.remove();
  }

  return [receipt, storeReceipt];
}
