/** UDDF requires a time of day. Our export writes midnight, and ends the dive's id with this. */
export const UNTIMED_ID_SUFFIX = '-untimed';
export const LITERS_PER_CUBIC_METER = 1000;
/** UDDF rates from 1 to 10. */
export const RATING_POINTS_PER_STAR = 2;
