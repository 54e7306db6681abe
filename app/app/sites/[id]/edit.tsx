export { default } from '../../../src/screens/places/EditSiteScreen';
