import { CARD_CODE_LENGTH } from '@shared/cardCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TagScanSheet } from '@/components/card/TagScanSheet';
import { CardAndMagnifier } from '@/components/illustrations/card/CardAndMagnifier';
import { Notice } from '@/components/Notice';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import type { CardLookup } from '@/hooks/cardLookup/useCardLookup';

export function LookupForm({ lookup }: { lookup: CardLookup }): ReactElement {
  const { t } = useTranslation();
  const { tagScan } = lookup;
  return (
    <>
      <StatusView
        illustration={CardAndMagnifier}
        title={t('cardLookup.introduction.title')}
        message={t('cardLookup.introduction.message')}
      />
      <Card>
        <TextField
          variant="code"
          label={t('cardLookup.code.label')}
          hint={t('cardLookup.code.hint', { length: CARD_CODE_LENGTH })}
          error={lookup.inputError}
          value={lookup.input}
          readOnly={lookup.isPending}
          autoCapitalize="characters"
          returnKeyType="search"
          onChangeText={lookup.changeInput}
          onSubmitEditing={lookup.submitInput}
        />
        {lookup.requestError ? (
          <Notice accent="danger" icon="alert-circle" text={lookup.requestError} />
        ) : null}
        {tagScan.isSupported && (
          <Button
            variant="tonal"
            icon="radio"
            label={t('cardLookup.readTag')}
            isDisabled={lookup.isPending}
            onPress={tagScan.startScan}
          />
        )}
      </Card>
      <TagScanSheet {...tagScan} />
    </>
  );
}
