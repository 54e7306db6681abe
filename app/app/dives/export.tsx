export { default } from '../../src/screens/logFiles/ExportScreen';
