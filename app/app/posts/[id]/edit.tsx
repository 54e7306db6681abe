export { default } from '../../../src/screens/feed/EditPostScreen';
