export { default } from '../../src/screens/marineLife/MarineLifeScreen';
