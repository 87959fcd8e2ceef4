import type { CardSummary } from '@shared/cardSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { SheaBough } from '@/components/illustrations/card/SheaBough';
import { Cover } from '@/components/learn/Cover';
import { LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useSummaryFields } from '@/hooks/card/useSummaryFields';
import { formatCardCode } from '@/lib/card/cardCode';

/** The code fits a version 1 symbol, of 21 modules, at error correction level Q. */
const QR_MODULE_COUNT = 21;
const QR_MODULE_SIZE = 4.5;
const QR_QUIET_ZONE_SIZE = 4 * QR_MODULE_SIZE;

interface CardFaceProps {
  cardCode: string;
  summary: CardSummary;
}

/** Keeps the light palette in both themes: scanners expect a dark QR code on white. */
export function CardFace({ cardCode, summary }: CardFaceProps): ReactElement {
  const { t } = useTranslation();
  const fields = useSummaryFields(summary);
  return (
    <Cover style={styles.card}>
      <View style={styles.ornament}>
        <SheaBough size={124} />
      </View>
      <View>
        <AppText variant="title" style={styles.value}>
          {t('common.appName')}
        </AppText>
        <AppText variant="tag" style={styles.name}>
          {t('card.name')}
        </AppText>
      </View>
      <View style={styles.body}>
        <View style={styles.fields}>
          {fields.map(({ name, label, value }) => (
            <View key={name} accessible>
              <AppText variant="secondary" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label" style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
        </View>
        <View accessible role="img" aria-label={t('card.qrCode')} style={styles.qrCode}>
          <QRCode value={cardCode} size={QR_MODULE_COUNT * QR_MODULE_SIZE} ecl="Q" />
        </View>
      </View>
      <AppText
        variant="code"
        isCentered
        accessibilityLabel={t('card.spokenCode', { characters: [...cardCode].join(' ') })}
        style={[styles.value, styles.code]}
      >
        {formatCardCode(cardCode)}
      </AppText>
    </Cover>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'stretch', gap: SPACING.md, backgroundColor: LIGHT_COLORS.primary },
  ornament: { position: 'absolute', top: 0, right: 0 },
  name: { color: LIGHT_COLORS.warningContainer, letterSpacing: 1, textTransform: 'uppercase' },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fields: { flex: 1, gap: SPACING.sm },
  label: { color: LIGHT_COLORS.primaryContainer },
  value: { color: LIGHT_COLORS.onAccent },
  qrCode: {
    padding: QR_QUIET_ZONE_SIZE,
    borderRadius: RADIUS.chip,
    backgroundColor: LIGHT_COLORS.surface,
  },
  code: { fontSize: 22, lineHeight: 28, letterSpacing: 1 },
});
