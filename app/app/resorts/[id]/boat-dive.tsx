export { default } from '../../../src/screens/desk/BoatDiveScreen';
