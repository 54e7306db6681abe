export { default } from '../../src/screens/accounts/ProfileSetupScreen';
