import type { ChatRoute } from '../../navigation/routes/chat';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const chatScreens: ScreenRegistry<ChatRoute> = {
  conversation: createLazyScreen(() => import('./ConversationScreen'), 'ConversationScreen'),
  voiceAssistant: createLazyScreen(() => import('./VoiceAssistantScreen'), 'VoiceAssistantScreen'),
};
