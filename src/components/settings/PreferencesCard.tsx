import { LANGUAGES } from '@shared/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import { ChoiceGroup } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { IconCircle } from '@/components/Icon';
import { SwitchRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useProfile } from '@/hooks/useProfile';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';
import { formatIdentifier } from '@/lib/privacy/formatIdentifier';
import { useAccount } from '@/providers/AccountProvider';

import { LinkRow } from './LinkRow';

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const { isGuest, updateProfile } = useAccount();
  const { role, displayName, country, ageBand, language, phone, email } = useProfile();
  const { isTrackingEnabled } = useSettings('preferences');
  const updatePreferences = useSettingsUpdate('preferences');
  const profileUpdate = useAction(updateProfile);
  const isMember = role === 'member';
  const profileParts = [
    displayName,
    t(`common.countries.${country}`),
    isMember && t(`common.ageBands.${ageBand}`),
  ];

  return (
    <RowCard>
      <LinkRow
        icon="user"
        title={t('settings.profile.title')}
        subtitle={profileParts.filter(Boolean).join(' · ')}
        href="/settings/profile"
      />
      {!isGuest && (
        <LinkRow
          icon="at-sign"
          title={t('settings.identifier.title')}
          subtitle={formatIdentifier(phone ?? email ?? '')}
          href="/settings/identifier"
        />
      )}
      {isMember && (
        <LinkRow
          icon="bell"
          title={t('settings.notifications.title')}
          subtitle={t('settings.notifications.hint')}
          href="/settings/notifications"
        />
      )}
      {isMember && (
        <SwitchRow
          leading={<IconCircle name="calendar" />}
          title={t('settings.tracking.title')}
          subtitle={t(
            isTrackingEnabled ? 'settings.tracking.enabled' : 'settings.tracking.disabled',
          )}
          value={isTrackingEnabled}
          onChange={(value) => updatePreferences({ isTrackingEnabled: value })}
        />
      )}
      <View style={styles.language}>
        <FormField label={t('settings.language')}>
          <ChoiceGroup
            label={t('settings.language')}
            choices={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
            value={language}
            onChange={(value) => profileUpdate.run({ language: value })}
            columnCount={2}
          />
        </FormField>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  language: { paddingVertical: SPACING.md },
});
