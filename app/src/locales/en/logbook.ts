export const logbook = {
  guestHint: 'Your log works without a signal and follows you to every device.',
  errors: {
    dive_conflict: 'This dive was changed on another device.',
  },
  validation: {
    gas_over_100_percent: 'O₂ and He can’t add up to more than 100%.',
  },
  untitledDive: 'Dive',
  diveCount_one: '{{count}} dive',
  diveCount_other: '{{count}} dives',
  syncStates: {
    synced: 'Synced',
    local: 'Local',
    conflict: 'Conflict',
    refused: 'Not accepted',
  },
  actions: {
    addDive: 'Add a dive',
    import: 'Import dives',
  },
  empty: {
    title: 'Add your first dive',
    hint: 'Depth and time are all it takes, and it works without a signal.',
  },
  summary: {
    dives: 'Dives',
    totalTime: 'Total bottom time',
    deepest: 'Deepest',
    includesEarlier_one: 'The count includes {{count}} earlier dive.',
    includesEarlier_other: 'The count includes {{count}} earlier dives.',
    chartLabel_one: 'Depth chart of {{count}} dive, down to {{depth}}',
    chartLabel_other: 'Depth chart of the latest {{count}} dives, down to {{depth}}',
  },
  search: {
    label: 'Search your dives',
    emptyTitle: 'No dives match',
  },
  picker: {
    title: 'Choose a dive',
    emptyTitle: 'Your log has no dives yet',
  },
};
