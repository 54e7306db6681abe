export { default } from '../../src/screens/guides/GuidesScreen';
