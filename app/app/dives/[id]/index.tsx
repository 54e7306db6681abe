export { default } from '../../../src/screens/logbook/DiveScreen';
