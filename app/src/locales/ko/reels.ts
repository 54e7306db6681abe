import type { reels as english } from '../en/reels';
import type { Translation } from '../translation';

export const reels: Translation<typeof english> = {};
