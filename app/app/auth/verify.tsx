export { default } from '../../src/screens/accounts/VerifyScreen';
