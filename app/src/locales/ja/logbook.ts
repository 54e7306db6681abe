import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {
  guestHint: 'ログは圏外でも記録でき、どの端末からでも見られます。',
  errors: {
    dive_conflict: 'このログは別の端末で変更されています。',
  },
  validation: {
    gas_over_100_percent: 'O₂とHeの合計は100%以下にしてください。',
  },
};
