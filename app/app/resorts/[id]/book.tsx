export { default } from '../../../src/screens/bookings/BookResortScreen';
