export { default } from '../../../src/screens/training/LicenseScreen';
