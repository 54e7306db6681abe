export { default } from '../../../src/screens/diveOffers/CompleteOfferScreen';
