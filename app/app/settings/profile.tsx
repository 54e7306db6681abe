export { default } from '../../src/screens/members/EditProfileScreen';
