export const training = {
  errors: {
    own_license: 'You can’t verify your own license.',
    license_changed: 'The guest has just edited this license. Check it again.',
    too_many_licenses: 'You can keep up to 100 licenses.',
  },
};
