export { default } from '../src/screens/feed/ComposeScreen';
