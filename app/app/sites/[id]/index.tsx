export { default } from '../../../src/screens/places/SiteScreen';
