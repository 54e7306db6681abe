export { default } from '../../../src/screens/places/ResortScreen';
