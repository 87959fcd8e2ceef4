import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import {
  ACKNOWLEDGED_CARD_CODE,
  ensureCard,
  replaceCardCode,
  type HealthCard,
} from '@/stores/card/healthCard';

interface HealthCardState {
  /** Undefined until the first code is stored. */
  card: HealthCard | undefined;
  /** The code that this device showed before a sync changed it, until she acknowledges the change. */
  supersededCode: string | null;
  creation: Action;
  replacement: Action;
}

/** Creates the card on first use. */
export function useHealthCard(): HealthCardState {
  const { t } = useTranslation();
  const account = useAccount();
  const { crypto, system } = useServices();
  const [card] = useRecords('healthCard');
  const acknowledgedCode = useStoredValue(ACKNOWLEDGED_CARD_CODE);
  const creation = useAction(() => ensureCard(account, crypto), { errorDisplay: 'inline' });
  const replacement = useAction(async () => {
    await replaceCardCode(account, crypto);
    system.showSnackbar({ text: t('card.replacement.done') });
  });

  const createCard = useEffectEvent(() => creation.run());
  useEffect(() => createCard(), []);

  const isSuperseded = acknowledgedCode !== card?.cardCode && !replacement.isPending;
  return { card, supersededCode: isSuperseded ? acknowledgedCode : null, creation, replacement };
}
