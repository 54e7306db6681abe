export { default } from '../../src/screens/bookings/BookingsScreen';
