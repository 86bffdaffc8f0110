export { ChatProvider } from './components/ChatProvider';
export { ConversationsScreen } from './screens/ConversationsScreen';
export { PhotoScreen } from './screens/PhotoScreen';
export { ThreadScreen } from './screens/ThreadScreen';
