import { useEffect, useRef, type ReactElement } from 'react';

import type { CallVideoViewProps } from '@/services/ConsultationServices';

export function BrowserCallVideoView({ stream, isMirrored }: CallVideoViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current && stream instanceof MediaStream) {
      video.current.srcObject = stream;
    }
  }, [stream]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
