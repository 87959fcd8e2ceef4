import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/theme';
import type { DangerSignGroup } from '@/lib/urgentHelp/dangerSigns';

import { DangerCard } from './DangerCard';

export function DangerSignsLink({ group }: { group: DangerSignGroup }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <DangerCard style={styles.card}>
      <ListRow
        leading={<Icon name="alert-triangle" size={26} color="danger" />}
        title={t('urgentHelp.link.title')}
        titleColor="danger"
        subtitle={t(`urgentHelp.link.subtitles.${group}`)}
        trailing={<Icon name="chevron-right" color="danger" />}
        onPress={() => router.push({ pathname: '/danger-signs', params: { group } })}
      />
    </DangerCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
});
