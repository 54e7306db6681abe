export { default } from '../../../src/screens/logbook/EditDiveScreen';
