import { MINUTE_MS } from '@shared/time';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/client';
import {
  getSharedMedia,
  INITIAL_CALL_SIDE,
  isInCall,
  type CallEndReason,
  type CallMedia,
  type CallNotice,
  type CallSide,
} from '@/lib/consultation/callSignals';
import { findPeerStepDown } from '@/lib/consultation/findPeerStepDown';
import { captureMedia, findTrack, releaseStream } from '@/lib/consultation/localMedia';
import { startPeerSession, type PeerSession } from '@/lib/consultation/peerSession';
import type { ClientEvent, ServerEvent } from '@/lib/consultation/roomSocket';
import type { CallStream } from '@/services/ConsultationServices';
import type { Schemas } from '@/types/models';

import { createCallControls, type CallControls } from './callControls';
import { INITIAL_CALL_STATE, type CallState } from './callState';
import type { RoomContext } from './roomConnection';

/** A signal counts as activity, so the server does not end a long call as idle. */
const ANNOUNCEMENT_INTERVAL_MS = MINUTE_MS;

type StepDown = Pick<CallNotice, 'media' | 'reason' | 'isCausedByPeer'>;

export interface CallStore extends StoreApi<CallState>, CallControls {
  /** Joins the call, or rejoins it with other media. Nothing is captured before this. */
  startCall(media: CallMedia): Promise<void>;
  /** Releases the camera and the microphone. */
  endCall(reason: CallEndReason): void;
  handleEvent(event: ServerEvent): void;
}

/** Each participant announces her side. When both are in the call, the professional sends the offer. */
export function createCallStore(
  { services, connection, account, bookingId }: RoomContext,
  sendEvent: (event: ClientEvent) => void,
  onError: (error: unknown) => void,
): CallStore {
  const { webRtc, inCall, lifecycle, crypto } = services;
  const store = createStore<CallState>(() => INITIAL_CALL_STATE);
  const controls = createCallControls(store, inCall, announceSide);
  let activeCall: { iceConfiguration: Schemas['IceConfiguration']; release(): void } | undefined;
  let session: PeerSession | undefined;
  let startAttempt = new AbortController();

  function announceSide(changes: Partial<CallSide> = {}): void {
    const local = { ...store.getState().local, ...changes };
    store.setState({ local });
    sendEvent({ type: 'signal', signal: local });
  }

  function closeSession(): void {
    session?.close();
    session = undefined;
    store.setState({ remoteStream: null, isConnected: false });
  }

  function releaseCall(): void {
    closeSession();
    store.setState({ localStream: null, facingMode: 'user' });
    activeCall?.release();
    activeCall = undefined;
  }

  function stepDown(step: StepDown): void {
    if (step.media === 'audio') {
      findTrack(store.getState().localStream, 'video')?.stop();
    } else {
      // The peer leaves too, even if her signal never arrives.
      if (session) {
        store.setState({ peer: null });
      }
      releaseCall();
    }
    announceSide({ media: step.media, reason: step.isCausedByPeer ? null : step.reason });
    const sentAt = account.getServerTime().toISOString();
    const notice = { ...step, id: crypto.generateUuid(), sentAt };
    store.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  function endCall(reason: CallEndReason): void {
    startAttempt.abort();
    if (isInCall(store.getState().local)) {
      stepDown({ media: 'chat', reason, isCausedByPeer: false });
    }
  }

  function connectToPeer(): void {
    const { local, peer, localStream } = store.getState();
    const areBothInCall = isInCall(local) && isInCall(peer);
    if (!activeCall || !localStream || !areBothInCall || session?.peerCallId === peer.callId) {
      return;
    }
    closeSession();
    announceSide();
    session = startPeerSession(webRtc, {
      iceConfiguration: activeCall.iceConfiguration,
      localStream,
      localCallId: local.callId,
      peerCallId: peer.callId,
      isOfferer: account.getProfile().role === 'pro',
      getMedia: () => getSharedMedia(store.getState().local, store.getState().peer),
      sendSignal: (signal) => sendEvent({ type: 'signal', signal }),
      onRemoteStream: (remoteStream) => store.setState({ remoteStream }),
      onConnectionChange: (isConnected) => store.setState({ isConnected }),
      onDegradation: (media) => stepDown({ media, reason: 'weak_network', isCausedByPeer: false }),
    });
  }

  function enterCall(
    media: CallMedia,
    localStream: CallStream,
    iceConfiguration: Schemas['IceConfiguration'],
  ): void {
    const { local, isSpeakerEnabled } = store.getState();
    const interval = setInterval(() => announceSide(), ANNOUNCEMENT_INTERVAL_MS);
    // Subscribed only now, because Android reports its permission dialog as the background.
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) {
        endCall('background');
      }
    });
    activeCall = {
      iceConfiguration,
      release() {
        clearInterval(interval);
        unsubscribe();
        releaseStream(localStream);
        inCall.stop().catch(onError);
      },
    };
    inCall.start().catch(onError);
    store.setState({
      localStream,
      local: { ...INITIAL_CALL_SIDE, callId: crypto.generateUuid(), media },
    });
    controls.setSpeakerEnabled(isSpeakerEnabled);
    // Switching from audio to video must not unmute her.
    controls.setMicrophoneEnabled(local.isMicrophoneEnabled || !isInCall(local));
    connectToPeer();
  }

  async function startCall(media: CallMedia): Promise<void> {
    startAttempt.abort();
    startAttempt = new AbortController();
    const { signal } = startAttempt;
    const params = { path: { bookingId } };
    const iceConfiguration = await readData(
      account.api.GET('/consultations/{bookingId}/ice-configuration', { params }),
    );
    if (signal.aborted || !connection.getState().isForeground) {
      return;
    }
    releaseCall();
    services.audio.pause();
    const capture = await captureMedia(webRtc, media);
    if ('failure' in capture) {
      // A new id tells the peer that this is an attempt, not a repeated announcement.
      store.setState({ local: { ...INITIAL_CALL_SIDE, callId: crypto.generateUuid() } });
      stepDown({ media: 'chat', reason: capture.failure, isCausedByPeer: false });
    } else if (signal.aborted) {
      releaseStream(capture.stream);
    } else {
      enterCall(media, capture.stream, iceConfiguration);
    }
  }

  function handlePeerSide(peer: CallSide): void {
    const { local, peer: previousPeer, isConnected } = store.getState();
    // A side that never called, while media flows, comes from the peer's other device.
    if (isConnected && peer.callId === null) {
      return;
    }
    store.setState({ peer });
    const step = findPeerStepDown({ local, peer, previousPeer, hasSession: Boolean(session) });
    if (step) {
      stepDown({ ...step, isCausedByPeer: true });
    }
    connectToPeer();
  }

  function handleEvent(event: ServerEvent): void {
    if (event.type === 'presence' && event.isPeerOnline) {
      announceSide();
    } else if (event.type === 'presence' && !session) {
      store.setState({ peer: null });
    } else if (event.type === 'signal') {
      const { signal } = event;
      return signal.kind === 'state' ? handlePeerSide(signal) : session?.handleSignal(signal);
    }
  }

  return { ...store, ...controls, startCall, endCall, handleEvent };
}
