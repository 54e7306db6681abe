import type { statistics as english } from '../en/statistics';
import type { Translation } from '../translation';

export const statistics: Translation<typeof english> = {};
