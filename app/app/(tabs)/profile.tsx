export { default } from '../../src/screens/members/ProfileScreen';
