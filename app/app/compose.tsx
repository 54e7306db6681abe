export { default } from '../src/screens/compose/ComposeScreen';
