import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Padlock } from '@/components/illustrations/Padlock';
import { StatusView } from '@/components/StatusView';

import { FactList, type Fact } from './FactList';

/** Says what a PIN protects, and what forgetting it costs. */
export function PinBenefits({ isGuest }: { isGuest: boolean }): ReactElement {
  const { t } = useTranslation();
  const texts = t('privacy.offer.facts', { returnObjects: true });
  const lock: Fact = { icon: 'lock', ...texts.lock };
  const sim: Fact = { icon: 'smartphone', ...texts.sim };
  const memory: Fact = { icon: 'key', accent: 'warning', ...texts.memory };
  return (
    <>
      <StatusView
        illustration={Padlock}
        title={t('privacy.offer.title')}
        message={t('privacy.offer.message')}
      />
      <FactList facts={isGuest ? [lock, memory] : [lock, sim, memory]} />
    </>
  );
}
