export { default } from '../../src/screens/logbook/LogScreen';
