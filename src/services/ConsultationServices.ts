import type { ComponentType } from 'react';

import type { Schemas } from '@/types/models';

// These interfaces are the subset of the W3C APIs that React Native, react-native-webrtc and
// browsers all implement, so their classes are handed in without adapters.

export interface EventEmitter<Events> {
  addEventListener<Type extends keyof Events>(
    type: Type,
    listener: (event: Events[Type]) => void,
  ): void;
}

export interface SocketEvents {
  open: unknown;
  message: { data: unknown };
  close: { code: number };
}

export interface Socket extends EventEmitter<SocketEvents> {
  send(text: string): void;
  close(): void;
}

export interface VideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface CallTrack {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
  stop(): void;
}

export interface CallStream {
  getTracks(): CallTrack[];
  /** react-native-webrtc holds the camera and microphone until this is called. */
  release?(): void;
}

export interface SendParameters {
  encodings: { maxBitrate?: number | null }[];
}

export interface TrackSender {
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate?: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

/** One entry of an RTCStatsReport. Durations are in seconds and bitrates in bits per second. */
export interface StatisticsEntry {
  id: string;
  type: string;
  packetsReceived?: number;
  packetsLost?: number;
  selectedCandidatePairId?: string;
  currentRoundTripTime?: number;
  availableOutgoingBitrate?: number;
}

export interface StatisticsReport {
  forEach(callback: (entry: StatisticsEntry) => void): void;
}

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnectionEvents {
  icecandidate: { candidate: IceCandidate | null };
  track: { streams: readonly CallStream[] };
  connectionstatechange: unknown;
}

export interface PeerConnection extends EventEmitter<PeerConnectionEvents> {
  readonly connectionState: PeerConnectionState;
  addTrack(track: CallTrack, stream: CallStream): TrackSender;
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<StatisticsReport>;
  close(): void;
}

export interface WebRtcService {
  createPeerConnection(configuration: Schemas['IceConfiguration']): PeerConnection;
  /** When only one of two permissions is denied, the stream may lack that track instead of rejecting. */
  getUserMedia(constraints: { audio: true; video: VideoConstraints | false }): Promise<CallStream>;
}

/** The phone's in-call mode: audio focus, audio route and a screen that stays awake. */
export interface InCallService {
  start(): Promise<void>;
  /** When false, audio goes to a connected headset, or else to the earpiece. */
  setSpeakerEnabled(isEnabled: boolean): void;
  stop(): Promise<void>;
}

/** Fills its parent. */
export interface CallVideoViewProps {
  stream: CallStream;
  isMirrored?: boolean;
  /** Draws above another video view. */
  isOverlay?: boolean;
}

export interface ConsultationServices {
  createSocket(url: string): Socket;
  webRtc: WebRtcService;
  inCall: InCallService;
  CallVideoView: ComponentType<CallVideoViewProps>;
}
