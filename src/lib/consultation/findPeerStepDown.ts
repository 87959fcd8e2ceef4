import { isInCall, type CallNotice, type CallSide } from './callSignals';

interface PeerChange {
  local: CallSide;
  peer: CallSide;
  previousPeer: CallSide | null;
  /** A peer connection exists, connected or not. */
  hasSession: boolean;
}

/** Returns the step down that the peer's announcement requires of this side, if any. */
export function findPeerStepDown({
  local,
  peer,
  previousPeer,
  hasSession,
}: PeerChange): Pick<CallNotice, 'media' | 'reason'> | null {
  const { media, reason } = peer;
  // A side is announced again after each reconnection.
  const isRepeated = peer.callId === previousPeer?.callId && media === previousPeer.media;
  if (!isInCall(local) || isRepeated) {
    return null;
  }
  if (media === 'audio' && reason && local.media === 'video' && previousPeer?.media === 'video') {
    return { media, reason };
  }
  const isUnableToCall = reason === 'permission_denied' || reason === 'device_unavailable';
  if (media === 'chat' && (hasSession || isUnableToCall)) {
    return { media, reason: reason ?? 'hang_up' };
  }
  return null;
}
