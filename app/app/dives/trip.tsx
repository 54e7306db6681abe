export { default } from '../../src/screens/logbook/TripScreen';
