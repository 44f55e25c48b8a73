export { OpenConversationScreen as default } from '@/features/messages/OpenConversationScreen';
