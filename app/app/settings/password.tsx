export { default } from '../../src/screens/accounts/PasswordScreen';
