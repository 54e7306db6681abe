export const accounts = {
  errors: {
    handle_taken: 'That handle is taken.',
  },
  validation: {
    invalid_handle: 'Use 3–20 characters: a–z, 0–9 and _.',
  },
};
