import type { StoreApi } from 'zustand/vanilla';

import type { CallMedia, CallSide } from '@/lib/consultation/callSignals';
import { findTrack, VIDEO_CONSTRAINTS } from '@/lib/consultation/localMedia';
import type { InCallService } from '@/services/ConsultationServices';

import type { CallState } from './callState';

export interface CallControls {
  setMicrophoneEnabled(isEnabled: boolean): void;
  setCameraEnabled(isEnabled: boolean): void;
  /** Outside a call, chooses the route of the next one. */
  setSpeakerEnabled(isEnabled: boolean): void;
  flipCamera(): Promise<void>;
}

export function createCallControls(
  store: StoreApi<CallState>,
  inCall: InCallService,
  announceSide: (changes: Partial<CallSide>) => void,
): CallControls {
  function setTrackEnabled(kind: CallMedia, isEnabled: boolean): void {
    const track = findTrack(store.getState().localStream, kind);
    if (track) {
      track.enabled = isEnabled;
    }
  }

  return {
    setMicrophoneEnabled(isMicrophoneEnabled) {
      setTrackEnabled('audio', isMicrophoneEnabled);
      announceSide({ isMicrophoneEnabled });
    },
    setCameraEnabled(isCameraEnabled) {
      setTrackEnabled('video', isCameraEnabled);
      announceSide({ isCameraEnabled });
    },
    setSpeakerEnabled(isSpeakerEnabled) {
      store.setState({ isSpeakerEnabled });
      if (store.getState().localStream) {
        inCall.setSpeakerEnabled(isSpeakerEnabled);
      }
    },
    async flipCamera() {
      const { localStream, facingMode: previousMode } = store.getState();
      const facingMode = previousMode === 'user' ? 'environment' : 'user';
      await findTrack(localStream, 'video')?.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
      store.setState({ facingMode });
    },
  };
}
