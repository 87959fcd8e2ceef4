import type { Schemas } from '@/types/models';

export type CallSignal = Schemas['CallSignal'];
export type CallEndReason = Schemas['CallEndReason'];

/** One participant's side of the call, as she announces it to the other. */
export type CallSide = Extract<CallSignal, { kind: 'state' }>;
export type NegotiationSignal = Exclude<CallSignal, CallSide>;

/** `chat` means that there is no call. */
export type Media = CallSide['media'];
export type CallMedia = Exclude<Media, 'chat'>;

export const INITIAL_CALL_SIDE: CallSide = {
  kind: 'state',
  callId: null,
  media: 'chat',
  reason: null,
  isMicrophoneEnabled: true,
  isCameraEnabled: true,
};

/** A step down from video or audio, as the thread shows it. */
export interface CallNotice {
  id: string;
  sentAt: string;
  media: Exclude<Media, 'video'>;
  reason: CallEndReason;
  isCausedByPeer: boolean;
}

export function isInCall(side: CallSide | null): side is CallSide & { callId: string } {
  return side !== null && side.media !== 'chat' && side.callId !== null;
}

/** Video flows only when both chose it, since receiving it costs data too. */
export function getSharedMedia(local: CallSide, peer: CallSide | null): CallMedia {
  return local.media === 'video' && peer?.media !== 'audio' ? 'video' : 'audio';
}
