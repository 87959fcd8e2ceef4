import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HealthCentre } from '@/components/illustrations/urgentHelp/HealthCentre';
import { SPACING } from '@/constants/theme';

import { DangerCard } from './DangerCard';

interface SeekCareBannerProps {
  /** Defaults to "go to the nearest health centre now". */
  title?: string;
  message: string;
  children?: ReactNode;
}

export function SeekCareBanner({ title, message, children }: SeekCareBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DangerCard>
      <View role="alert" collapsable={false} aria-live="polite" style={styles.headline}>
        <HealthCentre size={88} />
        <AppText variant="heading" role="heading" color="danger">
          {title ?? t('urgentHelp.seekCare.title')}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {children}
    </DangerCard>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
