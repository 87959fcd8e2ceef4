import type {
  CallStream,
  CallTrack,
  VideoConstraints,
  WebRtcService,
} from '@/services/ConsultationServices';

import type { CallEndReason, CallMedia } from './callSignals';

export const VIDEO_CONSTRAINTS: VideoConstraints = {
  facingMode: 'user',
  width: 480,
  height: 360,
  frameRate: 15,
};

/** react-native-webrtc uses the first name, and browsers the second. */
const PERMISSION_ERROR_NAMES: unknown[] = ['SecurityError', 'NotAllowedError'];

export function findTrack(stream: CallStream | null, kind: CallMedia): CallTrack | undefined {
  return stream?.getTracks().find((track) => track.kind === kind);
}

export function releaseStream(stream: CallStream): void {
  stream.getTracks().forEach((track) => track.stop());
  stream.release?.();
}

function isPermissionError(error: unknown): boolean {
  // react-native-webrtc rejects with an object that is not an Error.
  return error instanceof Object && 'name' in error && PERMISSION_ERROR_NAMES.includes(error.name);
}

export async function captureMedia(
  webRtc: WebRtcService,
  media: CallMedia,
): Promise<{ stream: CallStream } | { failure: CallEndReason }> {
  try {
    const stream = await webRtc.getUserMedia({
      audio: true,
      video: media === 'video' && VIDEO_CONSTRAINTS,
    });
    if (findTrack(stream, 'audio') && findTrack(stream, media)) {
      return { stream };
    }
    releaseStream(stream);
    return { failure: 'permission_denied' };
  } catch (error) {
    return { failure: isPermissionError(error) ? 'permission_denied' : 'device_unavailable' };
  }
}
