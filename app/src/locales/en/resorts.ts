export const resorts = {
  errors: {
    last_operator: 'A resort needs at least one staff member. Add someone else first.',
    resort_already_operated: 'This resort already has staff on Sumbi. Ask them to add you.',
    application_pending: 'You have already applied for this resort.',
    application_decided: 'Another moderator has already decided this application.',
    too_many_courses: 'A resort can offer up to 50 courses.',
    too_many_staff: 'A resort can have up to 50 staff members.',
  },
  validation: {
    invalid_website: 'Enter an address that starts with https://',
  },
  apply: {
    listingTitle: 'List your resort',
  },
};
