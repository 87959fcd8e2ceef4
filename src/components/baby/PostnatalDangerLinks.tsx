import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import {
  MotherPortrait,
  NewbornPortrait,
} from '@/components/illustrations/urgentHelp/groupPortraits';
import { Touchable } from '@/components/Touchable';
import { DangerCard } from '@/components/urgentHelp/DangerCard';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

const LINKS = [
  { group: 'newborn', Portrait: NewbornPortrait },
  { group: 'mother', Portrait: MotherPortrait },
] as const;

/** Opens the danger signs of the newborn or of the mother. */
export function PostnatalDangerLinks(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  return (
    <DangerCard style={styles.card}>
      <View style={styles.header}>
        <Icon name="alert-triangle" color="danger" />
        <AppText variant="label" color="danger" role="heading">
          {t('urgentHelp.link.title')}
        </AppText>
      </View>
      <View style={styles.links}>
        {LINKS.map(({ group, Portrait }) => (
          <Touchable
            key={group}
            style={styles.link}
            onPress={() => router.push({ pathname: '/danger-signs', params: { group } })}
          >
            <Portrait size={44} />
            <AppText variant="label">{t(`baby.dangerSigns.${group}`)}</AppText>
          </Touchable>
        ))}
      </View>
    </DangerCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: SPACING.xs },
  links: { flexDirection: 'row', gap: SPACING.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
}));
