export { default } from '../../src/screens/reels/ClipScreen';
