export { default } from '../../src/screens/messages/MessagesScreen';
