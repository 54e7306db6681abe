export { default } from '../../../src/screens/resorts/EditResortScreen';
