export { default } from '../../../src/screens/compose/EditPostScreen';
