export { default } from '../../src/screens/privacy/DeleteAccountScreen';
