import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import {
  LossPortrait,
  MotherPortrait,
  NewbornPortrait,
  PregnancyPortrait,
} from '@/components/illustrations/urgentHelp/groupPortraits';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { DANGER_SIGN_GROUPS, type DangerSignGroup } from '@/lib/urgentHelp/dangerSigns';

const ILLUSTRATION_BY_GROUP: Record<DangerSignGroup, IllustrationComponent> = {
  pregnancy: PregnancyPortrait,
  mother: MotherPortrait,
  newborn: NewbornPortrait,
  loss: LossPortrait,
};

interface DangerSignGroupTilesProps {
  onSelect(group: DangerSignGroup): void;
}

export function DangerSignGroupTiles({ onSelect }: DangerSignGroupTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {DANGER_SIGN_GROUPS.map((group) => {
        const Illustration = ILLUSTRATION_BY_GROUP[group];
        return (
          <Touchable key={group} onPress={() => onSelect(group)} style={styles.tile}>
            <Card style={styles.card}>
              <Illustration size={88} />
              <View style={styles.badge}>
                <Icon name="alert-triangle" size={18} color="danger" />
              </View>
              <AppText variant="label" isCentered>
                {t(`urgentHelp.groups.${group}.title`)}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  badge: { position: 'absolute', top: 10, right: 10 },
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, alignItems: 'center', padding: SPACING.md, gap: SPACING.sm },
});
