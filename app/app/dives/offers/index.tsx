export { default } from '../../../src/screens/diveOffers/DiveOffersScreen';
