import type { logFiles as english } from '../en/logFiles';
import type { Translation } from '../translation';

export const logFiles: Translation<typeof english> = {};
