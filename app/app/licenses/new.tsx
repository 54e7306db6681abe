export { default } from '../../src/screens/training/LicenseEditorScreen';
