export { default } from '../../../src/screens/bookings/BookingScreen';
