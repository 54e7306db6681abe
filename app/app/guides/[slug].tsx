export { default } from '../../src/screens/guides/GuideScreen';
