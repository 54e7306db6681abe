export { default } from '../../src/screens/map/MapScreen';
