export { default } from '../../../src/screens/logbook/ConflictScreen';
