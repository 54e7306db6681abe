export { default } from '../src/screens/shell/HomeRedirect';
