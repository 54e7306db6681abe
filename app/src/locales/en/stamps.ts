export const stamps = {
  earningHint: 'Earn a stamp for every new dive site, resort and milestone.',
  sections: {
    milestones: 'Milestones',
    earned: 'Places you’ve been',
    wishList: 'On your wish list',
    nearby: 'Waiting nearby',
  },
  kinds: {
    dive_milestone: '{{diveCount}} dives',
    site_visit: 'Dive site',
    resort_checkin: 'Resort',
  },
  earnedOn: 'earned on {{date}}',
  notEarned: 'not earned yet',
  earnedNotice_one: 'You earned a stamp!',
  earnedNotice_other: 'You earned {{count}} stamps!',
  total_one: '{{count}} stamp',
  total_other: '{{count}} stamps',
  view: 'View',
};
