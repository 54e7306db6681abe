export { default } from '../src/screens/feed/SearchScreen';
