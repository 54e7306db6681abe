export { default } from '../../../src/screens/resorts/ManageResortScreen';
