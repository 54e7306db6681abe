export { default } from '../../../src/screens/marineLife/ObservationScreen';
