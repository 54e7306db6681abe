export { default } from '../../../src/screens/desk/DeskScreen';
