export { default } from '../../src/screens/logFiles/ImportScreen';
