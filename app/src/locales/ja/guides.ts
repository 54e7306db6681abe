import type { guides as english } from '../en/guides';
import type { Translation } from '../translation';

export const guides: Translation<typeof english> = {};
