export { default } from '../src/screens/training/TrainingScreen';
