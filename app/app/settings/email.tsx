export { default } from '../../src/screens/accounts/EmailScreen';
