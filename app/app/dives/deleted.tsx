export { default } from '../../src/screens/logbook/DeletedDivesScreen';
