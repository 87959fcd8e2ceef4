import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageBubble } from '@/components/chat/MessageBubble';
import { Notice } from '@/components/Notice';
import { isUnanswered, type LocalTurn } from '@/lib/assistant/thread';
import { describeError } from '@/lib/describeError';
import type { TurnRequest } from '@/stores/assistant/threadStore';

interface QuestionBubbleProps {
  turn: LocalTurn;
  request: TurnRequest | undefined;
  onRetry(): void;
}

export function QuestionBubble({ turn, request, onRetry }: QuestionBubbleProps): ReactElement {
  const { t } = useTranslation();
  const bubble = {
    isOwn: true,
    accent: 'assistant',
    body: turn.body,
    sentAt: turn.sentAt,
  } as const;

  if (!isUnanswered(turn)) {
    return <MessageBubble {...bubble} />;
  }
  if (request?.status === 'failed') {
    return (
      <MessageBubble {...bubble} delivery="failed">
        <Notice
          accent="warning"
          icon="alert-circle"
          text={`${describeError(t, request.error)} ${t('assistant.doNotWait')}`}
        >
          <Button
            variant="outlined"
            accent="warning"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={onRetry}
          />
        </Notice>
      </MessageBubble>
    );
  }
  return <MessageBubble {...bubble} delivery="pending" />;
}
