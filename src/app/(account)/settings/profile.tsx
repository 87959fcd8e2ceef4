import { MAX_DISPLAY_NAME_LENGTH } from '@shared/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { BackHeader } from '@/components/Header';
import { AgeBandField, CountryField } from '@/components/ProfileChoices';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useAccount } from '@/providers/AccountProvider';
import type { ProfilePatch } from '@/stores/profileStore';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [patch, setPatch] = useState<ProfilePatch>({});
  const [isSaved, setIsSaved] = useState(false);
  const { role, displayName, country, ageBand } = { ...useProfile(), ...patch };
  const hasChanges = Object.keys(patch).length > 0;
  const saving = useAction(async () => {
    if (hasChanges) {
      await account.updateProfile(
        patch.displayName ? { ...patch, displayName: displayName.trim() } : patch,
      );
    }
    setIsSaved(true);
  });

  return (
    <Screen
      header={<BackHeader title={t('settings.profile.title')} />}
      footer={<Button label={t('common.save')} isLoading={saving.isPending} onPress={saving.run} />}
    >
      <Card>
        {role === 'member' ? (
          <TextField
            label={t('settings.profile.nickname')}
            hint={t('settings.profile.nicknameHint')}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            value={displayName}
            onChangeText={(value) => setPatch({ ...patch, displayName: value })}
          />
        ) : (
          <FormField label={t('settings.profile.name')} hint={t('settings.profile.nameHint')}>
            <AppText>{displayName}</AppText>
          </FormField>
        )}
      </Card>
      <CountryField
        label={t('settings.profile.country')}
        hint={t('settings.profile.countryHint')}
        value={country}
        onChange={(value) => setPatch({ ...patch, country: value })}
      />
      {role === 'member' && (
        <AgeBandField
          label={t('settings.profile.ageBand')}
          value={ageBand}
          onChange={(value) => setPatch({ ...patch, ageBand: value })}
        />
      )}
      <DiscardGuard hasChanges={hasChanges} isFinished={isSaved} />
    </Screen>
  );
}
