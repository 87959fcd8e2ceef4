import type { ReactElement } from 'react';

import type { IllustrationComponent, IllustrationProps } from '@/components/illustrations/Canvas';
import type { DangerSign } from '@/lib/urgentHelp/dangerSigns';

import * as abdomen from './abdominalSigns';
import * as newborn from './newbornSigns';
import * as upperBody from './upperBodySigns';
import * as wholeBody from './wholeBodySigns';

const ILLUSTRATION_BY_SIGN: Record<DangerSign, IllustrationComponent> = {
  abdominalPain: abdomen.AbdominalPain,
  bleeding: abdomen.Bleeding,
  earlyContractions: abdomen.EarlyContractions,
  heavyBleeding: abdomen.HeavyBleeding,
  pelvicPain: abdomen.PelvicPain,
  reducedMovement: abdomen.ReducedMovement,
  watersBreaking: abdomen.WatersBreaking,
  blurredVision: upperBody.BlurredVision,
  breathingDifficulty: upperBody.BreathingDifficulty,
  chestPain: upperBody.ChestPain,
  fever: upperBody.Fever,
  foulDischarge: upperBody.FoulDischarge,
  headache: upperBody.Headache,
  headacheWithBlurredVision: upperBody.HeadacheWithBlurredVision,
  swelling: upperBody.Swelling,
  vomiting: upperBody.Vomiting,
  calfPain: wholeBody.CalfPain,
  convulsions: wholeBody.Convulsions,
  fainting: wholeBody.Fainting,
  feverWithWeakness: wholeBody.FeverWithWeakness,
  newbornColdBody: newborn.NewbornColdBody,
  newbornConvulsions: newborn.NewbornConvulsions,
  newbornFastBreathing: newborn.NewbornFastBreathing,
  newbornFever: newborn.NewbornFever,
  newbornJaundice: newborn.NewbornJaundice,
  newbornNotFeeding: newborn.NewbornNotFeeding,
  newbornNotMoving: newborn.NewbornNotMoving,
  newbornYellowPalms: newborn.NewbornYellowPalms,
};

export function DangerSignIllustration({
  sign,
  size,
}: IllustrationProps & { sign: DangerSign }): ReactElement {
  const Illustration = ILLUSTRATION_BY_SIGN[sign];
  return <Illustration size={size} />;
}
