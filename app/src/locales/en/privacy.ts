export const privacy = {
  download: {
    title: 'First, keep a copy',
    action: 'Download my data',
    hint: 'Your dives, posts, photos and videos in one ZIP file',
    exportLog: 'Export my log',
    exportLogHint: 'In a format that other dive logs can open',
    unsyncedDives_one:
      '{{count}} dive hasn’t synced, so the ZIP file won’t include it. Export your log to keep it.',
    unsyncedDives_other:
      '{{count}} dives haven’t synced, so the ZIP file won’t include them. Export your log to keep them.',
  },
  phases: {
    title: 'What happens',
    now: {
      title: 'Right away',
      detail:
        'Your profile and posts are hidden, upcoming bookings are cancelled, and every device is signed out.',
    },
    grace: {
      title: 'For {{dayCount}} days',
      detail: 'Sign in to keep your account. Cancelled bookings stay cancelled.',
    },
    purge: {
      title: 'After {{dayCount}} days',
      detail:
        'Your dives, posts, messages, files and membership are erased for good. Buddies’ dives and resorts’ records stay, without your name.',
    },
  },
  handover: {
    title: 'Hand over {{resortName}}',
    explanation:
      'You’re the resort’s only operator. Without a new one it stops taking bookings, and its upcoming bookings are cancelled.',
    choose: 'Choose a new operator',
    confirmMessage:
      '{{displayName}} (@{{handle}}) will manage the resort and see its guests’ bookings.',
    confirm: 'Hand over',
    done: '{{displayName}} is now an operator.',
  },
  deletion: {
    action: 'Delete my account',
    actionWithoutHandover: 'Delete without handing over',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your account is hidden now and erased in {{dayCount}} days, unless you sign in before then.',
    confirm: 'Delete',
    requested: 'Your account will be erased in {{dayCount}} days. Sign in to cancel.',
  },
  errors: {
    handover_required: 'You’re a resort’s only operator. Choose who takes over first.',
  },
};
