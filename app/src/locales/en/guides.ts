export const guides = {
  categories: {
    safety: 'Safety',
    equipment: 'Equipment',
    skills: 'Skills',
    marine_environment: 'Marine environment',
  },
  fallbackBadge: 'English only',
  addBookmark: 'Bookmark',
  removeBookmark: 'Remove bookmark',
  disclaimer:
    'A guide is a reminder. It does not replace training, a dive briefing or medical advice.',
  chooseTitle: 'Choose an article',
  chooseHint: 'Guides stay on this device, so you can read them on the boat.',
};
