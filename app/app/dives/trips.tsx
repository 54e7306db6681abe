export { default } from '../../src/screens/logbook/TripsScreen';
