export const diveOffers = {
  title: 'Dives shared with you',
  offerCount_one: '{{count}} dive was shared with you.',
  offerCount_other: '{{count}} dives were shared with you.',
  fromBuddy: '{{name}} tagged you as a buddy',
  fromResort: '{{name}} recorded this dive',
  sameDayCount_one: 'You already logged {{count}} dive on this day.',
  sameDayCount_other: 'You already logged {{count}} dives on this day.',
  add: 'Add to my log',
  added: 'Added to your log.',
  dismiss: 'Dismiss',
  emptyTitle: 'No shared dives',
  emptyHint:
    'When a buddy tags you or a resort records your dive, you can add it here with one tap.',
};
