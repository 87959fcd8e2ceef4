import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakeRouter } from '@dev/fakes/fakeRouter';

import { createApiClient } from '@/lib/api/client';
import { findTrack } from '@/lib/consultation/localMedia';

import { createConnectionStore } from '../connectionStore';
import { createCallStore } from './callStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createParticipant(role, sendEvent) {
  const phone = createFakePhone();
  const router = createFakeRouter();
  router.setHandler('get', '/consultations/{bookingId}/ice-configuration', () => ({
    iceServers: [],
    iceTransportPolicy: 'all',
  }));
  const services = createFakeServices(phone, router);
  const account = {
    api: createApiClient(router),
    getProfile: () => ({ role }),
    getServerTime: phone.clock.now,
  };
  const call = createCallStore(
    { services, connection: createConnectionStore(services), account, bookingId: 'booking' },
    sendEvent,
    jest.fn(),
  );
  return {
    phone,
    services,
    call,
    async startCall(media) {
      const starting = call.startCall(media);
      await jest.advanceTimersByTimeAsync(100);
      await starting;
    },
    countLiveTracks: () =>
      phone.listEvents('trackStarted').length - phone.listEvents('trackStopped').length,
  };
}

/** Two call stores whose signals reach each other after 5 ms, unless the link is down. */
function createParticipants() {
  const link = { isUp: true };
  const relayEvent = (recipient, event) =>
    link.isUp && setTimeout(() => recipient.call.handleEvent(event), 5);
  const member = createParticipant('member', (event) => relayEvent(pro, event));
  const pro = createParticipant('pro', (event) => relayEvent(member, event));
  for (const { call } of [member, pro]) {
    call.handleEvent({ type: 'presence', isPeerOnline: true });
  }
  const listStates = () => [member.call.getState(), pro.call.getState()];
  return { member, pro, link, listStates };
}

async function connectCall(memberMedia = 'video') {
  const participants = createParticipants();
  await participants.member.startCall(memberMedia);
  await participants.pro.startCall('video');
  return participants;
}

const BOTH_CONNECTED = [{ isConnected: true }, { isConnected: true }];

describe('starting', () => {
  it.each([
    ['member', 'pro'],
    ['pro', 'member'],
  ])('connects when the %s starts before the %s', async (first, second) => {
    const participants = createParticipants();

    await participants[first].startCall('video');
    await participants[second].startCall('video');

    expect(participants.listStates()).toMatchObject(BOTH_CONNECTED);
  });

  it('captures nothing until she answers', async () => {
    const { member, pro } = createParticipants();

    await pro.startCall('video');

    expect(member.phone.listEvents('trackStarted')).toEqual([]);
  });

  it('captures nothing once she has left the app', async () => {
    const { member } = createParticipants();

    const starting = member.startCall('video');
    member.phone.setSwitch('app', 'background');
    await starting;

    expect(member.phone.listEvents('trackStarted')).toEqual([]);
  });

  it('caps both bitrates', async () => {
    const { member } = await connectCall();

    expect(member.phone.listEvents('trackSent')).toEqual([
      { kind: 'audio', maxBitrate: 24_000 },
      { kind: 'video', maxBitrate: 250_000 },
    ]);
  });

  it('sends no video to a member who chose audio', async () => {
    const { pro } = await connectCall('audio');

    expect(pro.phone.listEvents('trackSent')).toMatchObject([{ kind: 'audio' }]);
  });

  it.each([
    ['microphone', 'denied', 'video', 'permission_denied'],
    ['microphone', 'denied', 'audio', 'permission_denied'],
    ['callCamera', 'denied', 'video', 'permission_denied'],
    ['callCamera', 'busy', 'video', 'device_unavailable'],
  ])('switches both to chat when the %s is %s for %s', async (name, value, media, reason) => {
    const { member, pro, listStates } = createParticipants();
    await pro.startCall('video');
    member.phone.setSwitch(name, value);

    await member.startCall(media);

    const expected = { localStream: null, notices: [{ media: 'chat', reason }] };
    expect(listStates()).toMatchObject([expected, expected]);
  });

  it('releases the microphone when only the camera is denied', async () => {
    const { member } = createParticipants();
    member.phone.setSwitch('callCamera', 'denied');

    await member.startCall('video');

    expect(member.phone.listEvents('trackStopped')).toEqual(['audio']);
  });

  it('releases a capture that is granted after she left the room', async () => {
    const { member } = createParticipants();
    const { getUserMedia } = member.services.webRtc;
    member.services.webRtc.getUserMedia = (constraints) => {
      member.call.endCall('hang_up');
      return getUserMedia(constraints);
    };

    await member.startCall('video');

    expect(member.phone.listEvents('trackStopped')).toEqual(['audio', 'video']);
  });
});

describe('stepping down', () => {
  it.each([
    ['good', []],
    ['weak', ['audio']],
    ['unusable', ['audio', 'chat']],
  ])('on a %s link tells both people about %j', async (quality, expectedMedia) => {
    const { member, listStates } = await connectCall();

    member.phone.setSwitch('callLink', quality);
    await jest.advanceTimersByTimeAsync(120_000);

    const notices = expectedMedia.map((media) => ({ media, reason: 'weak_network' }));
    expect(listStates()).toMatchObject([{ notices }, { notices }]);
  });

  it("to audio stops the peer's camera too", async () => {
    const { member, pro } = await connectCall();

    member.phone.setSwitch('callLink', 'weak');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(pro.phone.listEvents('trackStopped')).toEqual(['video']);
  });

  it('to chat happens when the offer is lost', async () => {
    const { member, pro, link } = createParticipants();
    await member.startCall('video');
    link.isUp = false;

    await pro.startCall('video');
    await jest.advanceTimersByTimeAsync(30_000);

    expect(pro.call.getState().notices).toMatchObject([{ media: 'chat', reason: 'weak_network' }]);
  });

  it('allows a retry even if the peer missed the hang-up', async () => {
    const { member, link, listStates } = await connectCall();
    link.isUp = false;
    member.call.endCall('weak_network');
    link.isUp = true;

    await member.startCall('video');

    expect(listStates()).toMatchObject(BOTH_CONNECTED);
  });
});

describe('controls', () => {
  it.each([
    ['setMicrophoneEnabled', 'audio'],
    ['setCameraEnabled', 'video'],
  ])('%s(false) disables the %s track', async (method, kind) => {
    const { member } = await connectCall();

    member.call[method](false);

    expect(findTrack(member.call.getState().localStream, kind).enabled).toBe(false);
  });

  it('keeps her muted when she switches from audio to video', async () => {
    const { member } = await connectCall('audio');
    member.call.setMicrophoneEnabled(false);

    await member.startCall('video');

    expect(findTrack(member.call.getState().localStream, 'audio').enabled).toBe(false);
  });

  it('flips to the rear camera', async () => {
    const { member } = await connectCall();

    await member.call.flipCamera();

    expect(member.phone.listEvents('cameraFacingMode')).toEqual(['environment']);
  });

  it('uses the loudspeaker only once she turns it on', async () => {
    const { member } = await connectCall();

    member.call.setSpeakerEnabled(true);

    expect(member.phone.listEvents('speaker')).toEqual([false, true]);
  });
});

describe('ending', () => {
  it.each([
    ['hangs up', (member) => member.call.endCall('hang_up')],
    ['leaves the app', (member) => member.phone.setSwitch('app', 'background')],
  ])('releases the devices of both when the member %s', async (_name, endCall) => {
    const { member, pro } = await connectCall();

    endCall(member);
    await jest.advanceTimersByTimeAsync(100);

    expect([member.countLiveTracks(), pro.countLiveTracks()]).toEqual([0, 0]);
  });

  it('leaves the in-call mode', async () => {
    const { member } = await connectCall();

    member.call.endCall('hang_up');

    expect(member.phone.listEvents('inCall')).toEqual([true, false]);
  });
});

it('keeps the call when the peer opens the room on a second device', async () => {
  const { pro } = await connectCall();
  const secondDevice = createParticipant('member', pro.call.handleEvent);

  secondDevice.call.handleEvent({ type: 'presence', isPeerOnline: true });

  expect(pro.call.getState().isConnected).toBe(true);
});
