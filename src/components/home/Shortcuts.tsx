import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, RowCard } from '@/components/Card';
import { ChatBubbles } from '@/components/illustrations/ChatBubbles';
import { Midwife } from '@/components/illustrations/Midwife';
import { Radio } from '@/components/illustrations/Radio';
import { ListRow } from '@/components/ListRow';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

const ASSISTANT = { name: 'assistant', href: '/assistant', Picture: ChatBubbles } as const;
const BOOKING = { name: 'booking', href: '/book', Picture: Midwife } as const;
const LEARN = { name: 'learn', href: '/learn', Picture: Radio } as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StaggeredEntry index={1}>
      <View style={styles.row}>
        {[ASSISTANT, BOOKING, LEARN].map(({ name, href, Picture }) => (
          <Touchable key={name} onPress={() => router.navigate(href)} style={styles.tile}>
            <Card style={styles.card}>
              <Picture size={56} />
              <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
                {t(`home.shortcuts.${name}.title`)}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </StaggeredEntry>
  );
}

/** The larger form, which leads Home when tracking is off. */
export function ShortcutCards(): ReactElement[] {
  const { t } = useTranslation();
  const router = useRouter();
  return [LEARN, ASSISTANT, BOOKING].map(({ name, href, Picture }, index) => (
    <StaggeredEntry key={name} index={index}>
      <RowCard>
        <ListRow
          leading={<Picture size={96} />}
          title={t(`home.shortcuts.${name}.title`)}
          subtitle={t(`home.shortcuts.${name}.subtitle`)}
          onPress={() => router.navigate(href)}
        />
      </RowCard>
    </StaggeredEntry>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
  card: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.sm, gap: 0 },
  label: { fontSize: 17 },
});
