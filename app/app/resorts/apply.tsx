export { default } from '../../src/screens/resorts/ApplyScreen';
