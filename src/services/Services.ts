import type { Clock } from '@shared/time';
import type { ComponentType } from 'react';

import type { CardServices } from './CardServices';
import type { ConsultationServices } from './ConsultationServices';
import type { LearnServices } from './LearnServices';
import type { PrivacyServices } from './PrivacyServices';
import type { PushService } from './PushService';
import type { StorageServices } from './StorageServices';

export type Unsubscribe = () => void;

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface SpeechService {
  /** Resolves when the text has been read or `stop` is called. Rejects when there is no voice. */
  speak(text: string, language: string): Promise<void>;
  stop(): Promise<void>;
}

export interface SystemService {
  appVersion: string;
  /** ISO 639 code of the phone's language. */
  languageCode: string | null;
  hideSplashScreen(): void;
  playHapticTap(): void;
  showSnackbar(message: SnackbarMessage): void;
  dismissSnackbar(): void;
  openDialer(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** A modal picker, open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  language: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface Services
  extends StorageServices, CardServices, ConsultationServices, LearnServices, PrivacyServices {
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  clock: Clock;
  network: NetworkService;
  lifecycle: LifecycleService;
  push: PushService;
  speech: SpeechService;
  system: SystemService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
