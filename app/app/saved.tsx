export { default } from '../src/screens/saved/SavedScreen';
