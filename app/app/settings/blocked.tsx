export { default } from '../../src/screens/members/BlockedMembersScreen';
