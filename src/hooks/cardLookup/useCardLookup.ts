import { CARD_CODE_LENGTH, normalizeCardCode, parseCardCode } from '@shared/cardCode';
import type { CardSummary } from '@shared/cardSummary';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useTagScan, type TagScan } from '@/hooks/card/useTagScan';
import { useAction } from '@/hooks/useAction';
import { readData } from '@/lib/api/client';
import { findCardCodeError, formatCardCode, type CardCodeError } from '@/lib/card/cardCode';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

export interface LookupResult {
  cardCode: string;
  summary: CardSummary;
}

export interface CardLookup {
  input: string;
  inputError: string | undefined;
  requestError: string | undefined;
  isPending: boolean;
  /** Held in memory only, until the professional leaves the screen. */
  result: LookupResult | null;
  tagScan: TagScan;
  changeInput(input: string): void;
  submitInput(): void;
}

function describeCodeError(t: TFunction, error: CardCodeError): string {
  switch (error.reason) {
    case 'empty':
      return t('cardLookup.code.empty');
    case 'invalidCharacter':
      return t('cardLookup.code.invalidCharacter', { character: error.character });
    case 'wrongLength':
      return t('cardLookup.code.wrongLength', { expected: CARD_CODE_LENGTH, actual: error.length });
  }
}

export function useCardLookup(): CardLookup {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { nfc } = useServices();
  const [input, setInput] = useState('');
  const [codeError, setCodeError] = useState<CardCodeError>();
  const [result, setResult] = useState<LookupResult | null>(null);

  const lookup = useAction(
    async (cardCode: string) => {
      const summary = await readData(api.POST('/card-lookups', { body: { cardCode } }));
      setResult({ cardCode, summary });
    },
    { errorDisplay: 'inline' },
  );

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setCodeError(undefined);
    setResult(null);
    lookup.reset();
  }

  const tagScan = useTagScan(async (request) => {
    Keyboard.dismiss();
    const tag = await nfc.readTexts(request);
    if (tag.status !== 'success') {
      return tag.status;
    }
    const cardCode = tag.texts.map(parseCardCode).find(Boolean);
    if (!cardCode) {
      return 'noCode';
    }
    changeInput(formatCardCode(cardCode));
    lookup.run(cardCode);
    return 'read';
  });

  return {
    input,
    inputError: codeError && describeCodeError(t, codeError),
    requestError: lookup.errorMessage,
    isPending: lookup.isPending,
    result,
    tagScan,
    changeInput,
    submitInput() {
      const error = findCardCodeError(input);
      setCodeError(error);
      if (!error) {
        Keyboard.dismiss();
        lookup.run(normalizeCardCode(input));
      }
    },
  };
}
