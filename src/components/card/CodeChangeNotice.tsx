import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { formatCardCode } from '@/lib/card/cardCode';
import { useAccount } from '@/providers/AccountProvider';
import { ACKNOWLEDGED_CARD_CODE } from '@/stores/card/healthCard';

interface CodeChangeNoticeProps {
  supersededCode: string;
  cardCode: string;
}

export function CodeChangeNotice({
  supersededCode,
  cardCode,
}: CodeChangeNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { values } = useAccount();
  const acknowledgment = useAction(() => values.setValue(ACKNOWLEDGED_CARD_CODE, cardCode));
  const nonBreakingCode = formatCardCode(supersededCode).replaceAll(' ', '\u00a0');
  return (
    <Notice
      icon="refresh-cw"
      title={t('card.codeChange.title')}
      text={t('card.codeChange.message', { code: nonBreakingCode })}
    >
      <Button variant="outlined" label={t('common.understood')} onPress={acknowledgment.run} />
    </Notice>
  );
}
