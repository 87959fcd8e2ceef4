import { render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NativeModules, PermissionsAndroid } from 'react-native';

import { captureMedia, releaseStream } from '@/lib/consultation/localMedia';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const nativeInCall = { start: jest.fn(), stop: jest.fn(), setForceSpeakerphoneOn: jest.fn() };
const nativeWebRtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  getUserMedia(constraints, onSuccess) {
    const kinds = Object.keys(constraints);
    onSuccess(
      'stream',
      kinds.map((kind) => ({ id: kind, kind, enabled: true, readyState: 'live' })),
    );
  },
};
// The libraries read their native modules on import, and their JavaScript then runs unchanged.
Object.assign(NativeModules, { InCallManager: nativeInCall, WebRTCModule: nativeWebRtc });
const { webRtc, inCall, CallVideoView } = jest
  .requireActual('./index')
  .createConsultationServices();

function grantPermissions(...names: string[]) {
  nativeWebRtc.requestPermission.mockImplementation(async (name) => names.includes(name));
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
    const name = permission.endsWith('CAMERA') ? 'camera' : 'microphone';
    return names.includes(name) ? 'granted' : 'denied';
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  grantPermissions('camera', 'microphone');
});

describe('WebRTC', () => {
  it.each([[[]], [['camera']], [['microphone']]])(
    'reports a denial when only %j is granted',
    async (names) => {
      grantPermissions(...names);

      expect(await captureMedia(webRtc, 'video')).toEqual({ failure: 'permission_denied' });
    },
  );

  it('releases the native tracks', async () => {
    const { stream } = await captureMedia(webRtc, 'video');

    releaseStream(stream);

    expect(nativeWebRtc.mediaStreamTrackRelease.mock.calls).toEqual([['audio'], ['video']]);
  });

  it("passes the server's ICE configuration to the native connection", () => {
    const iceServers = [
      { urls: ['turn:turn.karite.test'], username: 'user', credential: 'secret' },
    ];

    webRtc.createPeerConnection({ iceServers, iceTransportPolicy: 'relay' });

    expect(nativeWebRtc.peerConnectionInit.mock.calls[0][0]).toMatchObject({
      iceServers,
      iceTransportPolicy: 'relay',
    });
  });

  it('draws the self view above the remote video', async () => {
    const { stream } = await captureMedia(webRtc, 'video');

    render(<CallVideoView stream={stream} isOverlay />);

    expect(screen.root.props).toMatchObject({ streamURL: 'stream', zOrder: 1 });
  });
});

describe('in-call mode', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('turns setSpeakerEnabled(%s) into the native flag %i', (isEnabled, expectedFlag) => {
    inCall.setSpeakerEnabled(isEnabled);

    expect(nativeInCall.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
  });

  it('starts on the private audio route', async () => {
    await inCall.start();

    expect(nativeInCall.start).toHaveBeenCalledWith('audio', true, '');
  });

  it('releases the wake lock that it took', async () => {
    await inCall.start();

    await inCall.stop();

    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
  });
});
