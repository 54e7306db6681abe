export { default } from '../../src/screens/feed/FeedScreen';
