import {
  ChatModelError,
  type ChatMessage,
  type ChatModel,
} from '../../src/modules/assistant/chatModel.ts';

export interface RecordingChatModel extends ChatModel {
  calls: ChatMessage[][];
}

/** Records each prompt and answers with `reply`, or fails when `reply` is null. */
export function createRecordingChatModel(reply: string | null): RecordingChatModel {
  const calls: ChatMessage[][] = [];
  return {
    calls,
    async generateReply(messages) {
      calls.push(messages);
      if (reply === null) {
        throw new ChatModelError('unavailable', 'the recording model was created with reply null');
      }
      return reply;
    },
  };
}
