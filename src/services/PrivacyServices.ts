export interface BiometricService {
  /** True when the phone has a sensor with an enrolled fingerprint or face. */
  isAvailable(): Promise<boolean>;
  /** Resolves with whether the sensor accepted. It never offers the phone's passcode. */
  authenticateUser(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export interface ExportFileService {
  /** Writes a temporary JSON file, and resolves when the share sheet for it has closed. */
  shareFile(fileName: string, content: string): Promise<void>;
  deleteFiles(): Promise<void>;
}

export interface PrivacyServices {
  /** The phone's model, for the list of signed-in devices. */
  deviceName: string;
  biometrics: BiometricService;
  exportFiles: ExportFileService;
  /** Returns the hexadecimal digest. */
  computeSha256(text: string): Promise<string>;
  /** A monotonic clock that the user cannot set. It may pause while the phone sleeps. */
  getUptimeMs(): number;
  /** Applies to the current window, so each new Android activity needs a call. */
  hideFromAppSwitcher(): Promise<void>;
}
