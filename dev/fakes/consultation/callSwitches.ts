import type { StatisticsReport } from '@/services/ConsultationServices';

import type { FakePhone } from '../fakePhone';

const ROUND_TRIP_SECONDS = { weak: 1.8, unusable: 4 };

export interface CallSwitches {
  /** Like react-native-webrtc, throws only when no requested kind is permitted. */
  listPermittedKinds(isVideoRequested: boolean): ('audio' | 'video')[];
  /** The statistics of a degraded link, or null while the link is good. */
  getSimulatedStatistics(): StatisticsReport | null;
}

export function defineCallSwitches(phone: FakePhone): CallSwitches {
  const getMicrophoneState = phone.defineSwitch('microphone', ['granted', 'denied']);
  const getCameraState = phone.defineSwitch('callCamera', ['granted', 'denied', 'busy']);
  const getLinkQuality = phone.defineSwitch('callLink', ['good', 'weak', 'unusable']);

  return {
    listPermittedKinds(isVideoRequested) {
      if (isVideoRequested && getCameraState() === 'busy') {
        throw Object.assign(new Error('camera is in use'), { name: 'NotReadableError' });
      }
      const isPermitted = {
        audio: getMicrophoneState() === 'granted',
        video: isVideoRequested && getCameraState() === 'granted',
      };
      const kinds = (['audio', 'video'] as const).filter((kind) => isPermitted[kind]);
      if (kinds.length === 0) {
        throw Object.assign(new Error('permission denied'), { name: 'SecurityError' });
      }
      return kinds;
    },
    getSimulatedStatistics() {
      const quality = phone.getSwitch('network') === 'offline' ? 'unusable' : getLinkQuality();
      if (quality === 'good') {
        return null;
      }
      return [
        { id: 'transport', type: 'transport', selectedCandidatePairId: 'pair' },
        { id: 'pair', type: 'candidate-pair', currentRoundTripTime: ROUND_TRIP_SECONDS[quality] },
      ];
    },
  };
}
