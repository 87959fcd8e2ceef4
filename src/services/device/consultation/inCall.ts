import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import InCallManager from 'react-native-incall-manager';

import type { InCallService } from '../../ConsultationServices';

const KEEP_AWAKE_TAG = 'call';

/**
 * The library's README documents `null` as "use the default route", which its types omit. `false`
 * would force the earpiece even when a headset is connected.
 */
const audioRouter: { setForceSpeakerphoneOn(flag: boolean | null): void } = InCallManager;

export const inCallService: InCallService = {
  async start() {
    // With `media: 'audio'`, the default route is a headset, or else the earpiece.
    InCallManager.start({ media: 'audio' });
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  },
  setSpeakerEnabled: (isEnabled) => audioRouter.setForceSpeakerphoneOn(isEnabled ? true : null),
  async stop() {
    InCallManager.stop();
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  },
};
