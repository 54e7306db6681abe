export { default } from '../../src/screens/reels/ReelsScreen';
