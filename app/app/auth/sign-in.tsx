export { default } from '../../src/screens/accounts/SignInScreen';
