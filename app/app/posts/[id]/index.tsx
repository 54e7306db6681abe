export { default } from '../../../src/screens/feed/PostScreen';
