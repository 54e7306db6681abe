export { default } from '../../src/screens/accounts/AuthLayout';
