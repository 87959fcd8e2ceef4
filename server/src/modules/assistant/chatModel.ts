import type { Config } from '../../config.ts';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatModel {
  generateReply(messages: ChatMessage[]): Promise<string>;
}

export function createChatModel(_config: Config): ChatModel | null {
  return null;
}
