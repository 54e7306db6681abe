export const logbook = {
  guestHint: 'Your log works without a signal and follows you to every device.',
  errors: {
    dive_conflict: 'This dive was changed on another device.',
  },
  validation: {
    gas_over_100_percent: 'O₂ and He can’t add up to more than 100%.',
  },
};
