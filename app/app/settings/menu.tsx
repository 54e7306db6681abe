export { default } from '../../src/screens/settings/MenuEditorScreen';
