import type { EmergencyNumber, EmergencyService } from '@shared/emergencyNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import {
  Ambulance,
  Child,
  PoliceOfficer,
  RescueVan,
  StopGesture,
} from '@/components/illustrations/urgentHelp/emergencyServices';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/RuntimeProvider';
import { createStylesHook } from '@/providers/ThemeProvider';

const ILLUSTRATION_BY_SERVICE: Record<EmergencyService, IllustrationComponent> = {
  rescue: RescueVan,
  samu: Ambulance,
  police: PoliceOfficer,
  violence: StopGesture,
  child: Child,
};

/** Opens the dialer with the number filled in. */
export function EmergencyNumberRow({ service, phoneNumber, note }: EmergencyNumber): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const dialAction = useAction(() => system.openDialer(phoneNumber), { errorDisplay: 'inline' });
  const Illustration = ILLUSTRATION_BY_SERVICE[service];
  const name = t(`urgentHelp.numbers.services.${service}`);
  const noteText = note ? t(`urgentHelp.numbers.notes.${note}`) : '';

  return (
    <>
      <Touchable
        aria-label={t('urgentHelp.numbers.call', { name, phoneNumber, note: noteText }).trim()}
        onPress={dialAction.run}
        style={styles.row}
      >
        <View style={styles.summary}>
          <Illustration size={TOUCH_TARGET_SIZE} />
          <View style={styles.texts}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="code" color="danger">
              {phoneNumber}
            </AppText>
          </View>
          <View style={styles.callIcon}>
            <Icon name="phone" color="onAccent" />
          </View>
        </View>
        {note && <AppText variant="secondary">{noteText}</AppText>}
      </Touchable>
      {dialAction.error ? (
        <FieldError message={t('urgentHelp.numbers.dialerFailed', { phoneNumber })} />
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    padding: SPACING.sm,
    gap: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.dangerOutline,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  callIcon: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
