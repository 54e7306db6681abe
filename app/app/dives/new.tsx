export { default } from '../../src/screens/logbook/NewDiveScreen';
