import { useId, type ReactElement, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

interface SceneProps extends IllustrationProps {
  tint: string;
  children: ReactNode;
}

/** A tinted disc in a 120 × 120 view box, which clips its children. */
export function Scene({ size, tint, children }: SceneProps): ReactElement {
  const clipPathId = useId();
  return (
    <Canvas size={size}>
      <Defs>
        <ClipPath id={clipPathId}>
          <Circle cx="60" cy="60" r="60" />
        </ClipPath>
      </Defs>
      <Circle cx="60" cy="60" r="60" fill={tint} />
      <G clipPath={`url(#${clipPathId})`}>{children}</G>
    </Canvas>
  );
}
