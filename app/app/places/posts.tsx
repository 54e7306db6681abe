export { default } from '../../src/screens/places/PlacePostsScreen';
