import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { COUNTRY_DETAILS } from '@/constants/countries';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/useDeviceState';

const SECTIONS = [
  { name: 'phone', icon: 'smartphone' },
  { name: 'server', icon: 'cloud' },
  { name: 'professionals', icon: 'user-check' },
  { name: 'assistant', icon: 'message-circle' },
  { name: 'notifications', icon: 'bell' },
  { name: 'rights', icon: 'shield' },
] as const;

export default function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { country } = useDeviceState();
  return (
    <Screen header={<BackHeader title={t('onboarding.notice.title')} />}>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name} style={styles.section}>
          <ListRow
            leading={<IconCircle name={icon} />}
            title={t(`onboarding.notice.${name}.title`)}
          />
          <AppText>{t(`onboarding.notice.${name}.text`)}</AppText>
        </Card>
      ))}
      {country && (
        <Notice
          accent="primary"
          icon="flag"
          text={t('onboarding.notice.authority', COUNTRY_DETAILS[country].dataProtection)}
        />
      )}
      <Notice text={t('common.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.xs, gap: 0 },
});
