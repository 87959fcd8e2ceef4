import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import type { Food } from '@/lib/pregnancy/weeklyGuide';

import { Avocado } from './Avocado';
import { Bean } from './Bean';
import { Coconut } from './Coconut';
import { Corn } from './Corn';
import { Eggplant } from './Eggplant';
import { Lime } from './Lime';
import { Mango } from './Mango';
import { Onion } from './Onion';
import { Orange } from './Orange';
import { Papaya } from './Papaya';
import { Peanut } from './Peanut';
import { Pineapple } from './Pineapple';
import { Plantain } from './Plantain';
import { Rice } from './Rice';
import { SheaNut } from './SheaNut';
import { Tomato } from './Tomato';
import { Watermelon } from './Watermelon';
import { Yam } from './Yam';

export const FOOD_ILLUSTRATIONS: Record<Food, IllustrationComponent> = {
  avocado: Avocado,
  bean: Bean,
  coconut: Coconut,
  corn: Corn,
  eggplant: Eggplant,
  lime: Lime,
  mango: Mango,
  onion: Onion,
  orange: Orange,
  papaya: Papaya,
  peanut: Peanut,
  pineapple: Pineapple,
  plantain: Plantain,
  rice: Rice,
  sheaNut: SheaNut,
  tomato: Tomato,
  watermelon: Watermelon,
  yam: Yam,
};
