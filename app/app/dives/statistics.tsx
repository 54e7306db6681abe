export { default } from '../../src/screens/logbook/StatisticsScreen';
