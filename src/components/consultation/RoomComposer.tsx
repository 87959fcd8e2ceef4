import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/chat/Composer';
import { Strip } from '@/components/Strip';
import { useDraft } from '@/hooks/consultation/useDraft';
import { useAction } from '@/hooks/useAction';
import { OutboxFullError } from '@/stores/consultation/outbox';

import type { RoomProps } from './RoomProps';

export function RoomComposer({ room, booking }: RoomProps): ReactElement {
  const { t } = useTranslation();
  const { text, setText, errorMessage: draftErrorMessage } = useDraft(`message/${booking.id}`);
  const sending = useAction(
    async ({ body, sentText }: { body: string; sentText: string }) => {
      await room.sendMessage(body);
      // Keeps what she typed while the message was being written to disk.
      setText((current) =>
        current.startsWith(sentText) ? current.slice(sentText.length) : current,
      );
    },
    { errorDisplay: 'inline' },
  );
  const errorMessage =
    sending.error instanceof OutboxFullError
      ? t('consultation.outboxFull')
      : (sending.errorMessage ?? draftErrorMessage);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    room.presence.reportTyping();
  }

  return (
    <>
      {errorMessage ? <Strip icon="alert-circle" text={errorMessage} /> : null}
      <Composer
        text={text}
        onChangeText={handleChangeText}
        onSend={(body) => sending.run({ body, sentText: text })}
      />
    </>
  );
}
