/** Stored only in the owner's private records, so no one else may ever receive them. */
export const PRIVATE_TEXT = 'owner-only text';
export const PRIVATE_POSITION = { lat: 12.345678, lng: 123.456789 };
