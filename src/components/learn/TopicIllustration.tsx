import type { ContentTopic } from '@shared/content';
import type { ReactElement } from 'react';

import type { IllustrationComponent, IllustrationProps } from '@/components/illustrations/Canvas';
import { Candle } from '@/components/illustrations/learn/Candle';
import { ContraceptiveMethods } from '@/components/illustrations/learn/ContraceptiveMethods';
import { ExpectantMother } from '@/components/illustrations/learn/ExpectantMother';
import { RaisedHand } from '@/components/illustrations/learn/RaisedHand';
import { RibbonShield } from '@/components/illustrations/learn/RibbonShield';
import { SleepingBaby } from '@/components/illustrations/learn/SleepingBaby';
import { Midwife } from '@/components/illustrations/Midwife';
import { Seedlings } from '@/components/illustrations/Seedlings';
import { WashBasin } from '@/components/illustrations/WashBasin';

const ILLUSTRATIONS: Record<ContentTopic, IllustrationComponent> = {
  periods: WashBasin,
  puberty: Seedlings,
  contraception: ContraceptiveMethods,
  sti: RibbonShield,
  rights: RaisedHand,
  pregnancy: ExpectantMother,
  baby: SleepingBaby,
  loss: Candle,
  help: Midwife,
};

interface TopicIllustrationProps extends IllustrationProps {
  topic: ContentTopic;
}

export function TopicIllustration({ topic, size }: TopicIllustrationProps): ReactElement {
  const Illustration = ILLUSTRATIONS[topic];
  return <Illustration size={size} />;
}
