export { default } from '../../../src/screens/marineLife/ObservationEditorScreen';
