import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SheaBranch } from '@/components/illustrations/SheaBranch';
import { DeletionNotice } from '@/components/privacy/DeletionNotice';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/providers/RuntimeProvider';

import { DataCard } from './DataCard';
import { PreferencesCard } from './PreferencesCard';
import { PrivacyCard } from './PrivacyCard';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The settings cards of both roles' Moi tab. */
export function SettingsMenu(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().system;
  return (
    <>
      <DeletionNotice />
      <Section title={t('settings.sections.privacy')}>
        <PrivacyCard />
      </Section>
      <Section title={t('settings.sections.preferences')}>
        <PreferencesCard />
      </Section>
      <Section title={t('settings.sections.data')}>
        <DataCard />
      </Section>
      <View style={styles.about}>
        <SheaBranch size={44} />
        <AppText variant="tag" color="textSecondary">
          {t('settings.version', { appVersion })}
        </AppText>
        <AppText variant="secondary" isCentered>
          {t('common.disclaimer')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs, gap: SPACING.sm },
  about: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.xs,
  },
});
