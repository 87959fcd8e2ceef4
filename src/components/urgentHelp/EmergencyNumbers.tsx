import { listEmergencyNumbers, type EmergencyPurpose } from '@shared/emergencyNumbers';
import type { Country } from '@shared/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CountryField } from '@/components/ProfileChoices';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';

import { EmergencyNumberRow } from './EmergencyNumberRow';

interface EmergencyNumbersProps {
  purposes: readonly EmergencyPurpose[];
}

/** Tap-to-call rows for the device's country. Until Welcome is complete, the country is chosen here. */
export function EmergencyNumbers({ purposes }: EmergencyNumbersProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { country, consent, activeAccountId } = useDeviceState();
  const [isChangingCountry, setIsChangingCountry] = useState(false);
  const isCountryProvisional = consent === null && activeAccountId === null;

  function selectCountry(selectedCountry: Country): void {
    // Not `updateState`: help after sex stores nothing, and a full storage must not hide the numbers.
    device.setState({ country: selectedCountry });
    setIsChangingCountry(false);
  }

  if (!country || isChangingCountry) {
    return (
      <CountryField
        label={t('urgentHelp.numbers.chooseCountry')}
        value={country}
        onChange={selectCountry}
      />
    );
  }
  return (
    <View style={styles.rows}>
      {listEmergencyNumbers(country, purposes).map((emergencyNumber) => (
        <EmergencyNumberRow key={emergencyNumber.service} {...emergencyNumber} />
      ))}
      {isCountryProvisional && (
        <Button
          variant="text"
          icon="map-pin"
          label={t('urgentHelp.numbers.changeCountry', {
            country: t(`common.countries.${country}`),
          })}
          onPress={() => setIsChangingCountry(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
