export { ConversationListScreen as default } from '../../../features/messages/conversation-list-screen';
