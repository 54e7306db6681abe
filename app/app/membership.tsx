export { default } from '../src/screens/payments/MembershipScreen';
