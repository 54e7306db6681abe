export { default } from '../../src/screens/places/NewSiteScreen';
