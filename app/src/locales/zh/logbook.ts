import type { logbook as english } from '../en/logbook';
import type { Translation } from '../translation';

export const logbook: Translation<typeof english> = {
  guestHint: '没有信号也能记录日志，并同步到你的所有设备。',
  errors: {
    dive_conflict: '这条日志已在另一台设备上修改。',
  },
  validation: {
    gas_over_100_percent: 'O₂ 与 He 之和不能超过 100%。',
  },
};
