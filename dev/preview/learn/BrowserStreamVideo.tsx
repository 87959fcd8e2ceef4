import type { ReactElement } from 'react';

import type { StreamVideoProps } from '@/services/LearnServices';

export function BrowserStreamVideo({ uri, onStateChange }: StreamVideoProps): ReactElement {
  return (
    <video
      src={uri}
      autoPlay
      playsInline
      onPlaying={() => onStateChange('playing')}
      onWaiting={() => onStateChange('buffering')}
      onEnded={() => onStateChange('ended')}
      onError={() => onStateChange('error')}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
