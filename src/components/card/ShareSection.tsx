import { CARD_SHARE_DURATION_MINUTES } from '@shared/cardSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Midwife } from '@/components/illustrations/Midwife';
import { Notice } from '@/components/Notice';
import { useCardSharing } from '@/hooks/card/useCardSharing';

import { AccessList } from './AccessList';
import { IllustratedSection } from './IllustratedSection';

export function ShareSection({ cardCode }: { cardCode: string }): ReactElement {
  const { t } = useTranslation();
  const sharing = useCardSharing(cardCode);
  const { remainingMinutes, update } = sharing;
  const isShared = remainingMinutes > 0;
  const state = isShared ? 'active' : 'inactive';
  return (
    <>
      <IllustratedSection
        illustration={Midwife}
        title={t(`card.share.${state}.title`)}
        message={t(`card.share.${state}.message`, { minutes: CARD_SHARE_DURATION_MINUTES })}
      >
        {isShared && (
          <Notice icon="clock" text={t('card.share.remaining', { minutes: remainingMinutes })} />
        )}
        {update.errorMessage ? (
          <Notice accent="danger" icon="alert-circle" text={update.errorMessage} />
        ) : null}
        <Button
          variant={isShared ? 'outlined' : 'filled'}
          icon={isShared ? 'lock' : 'unlock'}
          label={t(`card.share.${state}.action`)}
          isLoading={update.isPending}
          onPress={() => update.run(!isShared)}
        />
      </IllustratedSection>
      <AccessList {...sharing} />
    </>
  );
}
