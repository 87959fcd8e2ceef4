import type { ContraceptiveMethod } from '@shared/contraception';

import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { CondomPacket } from '@/components/illustrations/contraception/CondomPacket';
import { Implant } from '@/components/illustrations/contraception/Implant';
import { CopperIud, HormonalIud } from '@/components/illustrations/contraception/Iud';
import { PillPack } from '@/components/illustrations/contraception/PillPack';
import { Syringe } from '@/components/illustrations/contraception/Syringe';

export const METHOD_PICTURES: Record<ContraceptiveMethod, IllustrationComponent> = {
  pill: PillPack,
  injection: Syringe,
  implant: Implant,
  copperIud: CopperIud,
  hormonalIud: HormonalIud,
  condom: CondomPacket,
};
