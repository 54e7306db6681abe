export { default } from '../src/screens/stamps/StampsScreen';
