export const settings = {
  guestHint: 'Your settings follow your account to every device.',
  editProfile: 'Edit profile',
  privacy: 'Privacy',
  blockedMembers: 'Blocked members',
  deleteAccount: 'Delete account',
  display: {
    title: 'Display',
    language: 'Language',
    theme: 'Theme',
    units: 'Units',
  },
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  units: {
    metric: 'Metric (m, °C)',
    imperial: 'Imperial (ft, °F)',
  },
  menu: {
    title: 'Bottom menu',
    hint: 'Choose {{min}} or {{max}} features and drag them into order. The first is Home, and Profile is always last.',
    full: 'The menu is full. Turn one feature off to add another.',
    addMore_one: 'Turn on {{count}} more feature to apply this menu.',
    addMore_other: 'Turn on {{count}} more features to apply this menu.',
    moveUp: 'Move {{label}} up',
    moveDown: 'Move {{label}} down',
  },
  earlierDives: {
    title: 'Earlier dives',
    firstNumber: 'Your log starts at dive #{{diveNo}}',
    explanation:
      'Dives you made before the first one in this log, such as those in a paper logbook. Numbering continues from them.',
    count: 'Number of dives',
  },
  notifications: {
    likes: 'Likes',
    comments: 'Comments and mentions',
    follows: 'New followers',
    messages: 'Messages',
    bookings: 'Bookings and training',
    dives: 'Dives shared with you',
  },
  credits: {
    title: 'Credits and licenses',
    contentTitle: 'Starter content',
    content:
      'The starter guides, species list, site descriptions and translations were written by a language model and have not been reviewed by a dive professional. They don’t replace training, a briefing or medical advice.',
    sourcesTitle: 'Maps, type and icons',
    openStreetMap: 'Map data © OpenStreetMap contributors, Open Database License',
    naturalEarth: 'Coastlines and borders, public domain',
    pretendard: 'Typeface © Kil Hyung-jin, SIL Open Font License 1.1',
    icons: 'Icons by Pictogrammers, Apache License 2.0',
    librariesTitle: 'Open-source libraries',
    tagline: 'Your dive log, your buddies and your next trip.',
  },
  validation: {
    invalid_dive_count: 'Enter a whole number, or 0.',
  },
};
