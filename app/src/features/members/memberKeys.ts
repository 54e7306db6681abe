export const memberKeys = {
  all: ['members'],
  profiles: ['members', 'profile'],
};
