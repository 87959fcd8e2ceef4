import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { useProfile } from '@/hooks/useProfile';

import { CallArea } from './CallArea';
import { CallChoiceSheet } from './CallChoiceSheet';
import { ConnectionStrip } from './ConnectionStrip';
import { NoteEditor } from './NoteEditor';
import { ProfessionalActions } from './ProfessionalActions';
import { RoomComposer } from './RoomComposer';
import { RoomHeader } from './RoomHeader';
import type { RoomProps } from './RoomProps';
import { RoomThread } from './RoomThread';

/** `?view=note` opens the professional's note editor first. */
export function Room(props: RoomProps): ReactElement {
  const { role } = useProfile();
  const isNoteRequested = useLocalSearchParams().view === 'note' && role === 'pro';
  const [overlay, setOverlay] = useState<'callChoice' | 'note' | null>(
    isNoteRequested ? 'note' : null,
  );
  const isRunning = props.booking.endedAt === null;
  const canCall = isRunning && props.booking.mode === 'video';

  function openCallChoice(): void {
    Keyboard.dismiss();
    setOverlay('callChoice');
  }

  // The editor is not a route of its own, so that the socket and the call stay open behind it.
  if (overlay === 'note') {
    return <NoteEditor {...props} onClose={() => setOverlay(null)} />;
  }
  return (
    <ChatScreen header={<RoomHeader {...props} onCall={canCall ? openCallChoice : undefined} />}>
      <ConnectionStrip {...props} />
      {isRunning && role === 'pro' && (
        <ProfessionalActions {...props} onOpenNote={() => setOverlay('note')} />
      )}
      {canCall && <CallArea {...props} onCall={openCallChoice} />}
      <RoomThread {...props} onCall={openCallChoice} onOpenNote={() => setOverlay('note')} />
      {isRunning && <RoomComposer {...props} />}
      {canCall && overlay === 'callChoice' && (
        <CallChoiceSheet call={props.room.call} onClose={() => setOverlay(null)} />
      )}
    </ChatScreen>
  );
}
