export { ConversationScreen as default } from '@/features/messages/ConversationScreen';
