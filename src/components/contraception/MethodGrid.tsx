import { CONTRACEPTIVE_METHODS, type ContraceptiveMethod } from '@shared/contraception';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { METHOD_PICTURES } from './methodPictures';

interface MethodGridProps {
  value: ContraceptiveMethod;
  onChange(method: ContraceptiveMethod): void;
}

export function MethodGrid({ value, onChange }: MethodGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('contraception.form.title')} style={styles.grid}>
      {CONTRACEPTIVE_METHODS.map((method) => {
        const Picture = METHOD_PICTURES[method];
        const isSelected = method === value;
        const name = t(`contraception.methods.${method}.name`);
        return (
          <Touchable
            key={method}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Picture size={64} />
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textPrimary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
            <View style={styles.check}>
              {isSelected && <Icon name="check" size={18} color="primary" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  check: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
