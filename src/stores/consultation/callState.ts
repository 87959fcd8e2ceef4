import {
  INITIAL_CALL_SIDE,
  isInCall,
  type CallNotice,
  type CallSide,
} from '@/lib/consultation/callSignals';
import type { CallStream, VideoConstraints } from '@/services/ConsultationServices';

export interface CallState {
  local: CallSide;
  /** Null until the peer has announced her side. */
  peer: CallSide | null;
  /** Set exactly while this participant is in the call. */
  localStream: CallStream | null;
  remoteStream: CallStream | null;
  isConnected: boolean;
  isSpeakerEnabled: boolean;
  facingMode: VideoConstraints['facingMode'];
  notices: CallNotice[];
}

export const INITIAL_CALL_STATE: CallState = {
  local: INITIAL_CALL_SIDE,
  peer: null,
  localStream: null,
  remoteStream: null,
  isConnected: false,
  // Others may be in the room with her, so the loudspeaker is her choice.
  isSpeakerEnabled: false,
  facingMode: 'user',
  notices: [],
};

export function getCallPhase({
  peer,
  isConnected,
}: CallState): 'waiting' | 'connecting' | 'connected' {
  if (isConnected) {
    return 'connected';
  }
  return isInCall(peer) ? 'connecting' : 'waiting';
}
