export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCounts: ['notifications', 'unreadCounts'],
};
