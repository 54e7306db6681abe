export { default } from '../../../src/screens/members/MemberScreen';
