import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { TypingIndicator } from '@/components/chat/TypingIndicator';
import { Notice } from '@/components/Notice';
import { useAssistantThread } from '@/hooks/assistant/useAssistantThread';
import type { ThreadItem } from '@/lib/assistant/thread';

import { AssistantHeader } from './AssistantHeader';
import { EmergencyCard } from './EmergencyCard';
import { IntroCard } from './IntroCard';
import { QuestionBubble } from './QuestionBubble';
import { ReplyCard } from './ReplyCard';
import { SuggestedQuestions } from './SuggestedQuestions';

export function AssistantChat(): ReactElement {
  const { t } = useTranslation();
  const thread = useAssistantThread();
  const [draft, setDraft] = useState('');
  const latestItem = thread.items.at(-1);
  const isQueued = latestItem?.type === 'question' && !thread.requests[latestItem.id];
  const askedQuestions = thread.items.flatMap((item) =>
    item.type === 'question' ? item.turn.body : [],
  );

  function askQuestion(body: string): void {
    // On a small phone, the keyboard would hide most of the reply.
    Keyboard.dismiss();
    thread.askQuestion(body);
  }

  function sendDraft(body: string): void {
    askQuestion(body);
    setDraft('');
  }

  function renderItem(item: ThreadItem): ReactElement {
    switch (item.type) {
      case 'question':
        return (
          <QuestionBubble
            turn={item.turn}
            request={thread.requests[item.id]}
            onRetry={() => thread.retryQuestion(item.id)}
          />
        );
      case 'emergency':
        return <EmergencyCard category={item.category} />;
      case 'reply':
        return <ReplyCard reply={item.reply} />;
    }
  }

  return (
    <ChatScreen header={<AssistantHeader thread={thread} />}>
      <MessageList
        items={thread.items}
        renderItem={renderItem}
        footer={
          <>
            {!latestItem && <IntroCard />}
            {!latestItem && (
              <SuggestedQuestions
                layout="column"
                askedQuestions={askedQuestions}
                onSelect={askQuestion}
              />
            )}
            {thread.isAwaitingReply && <TypingIndicator label={t('assistant.waiting')} />}
            {isQueued && (
              <Notice
                accent="warning"
                icon="clock"
                text={`${t('assistant.queued')} ${t('assistant.doNotWait')}`}
              />
            )}
          </>
        }
      />
      {latestItem?.type === 'reply' && draft === '' && (
        <SuggestedQuestions layout="row" askedQuestions={askedQuestions} onSelect={askQuestion} />
      )}
      <Composer
        accent="assistant"
        placeholder={t('assistant.input')}
        text={draft}
        onChangeText={setDraft}
        onSend={sendDraft}
      />
    </ChatScreen>
  );
}
