export { default } from '../../src/screens/accounts/ResetPasswordScreen';
