export { default } from '../../../src/screens/members/FollowsScreen';
