export { default } from '../src/screens/moderation/ModerationScreen';
