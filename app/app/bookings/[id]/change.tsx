export { default } from '../../../src/screens/bookings/ChangeRequestScreen';
