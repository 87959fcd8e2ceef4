import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BackButton, Header } from '@/components/Header';
import { ChatBubbles } from '@/components/illustrations/ChatBubbles';
import { Midwife } from '@/components/illustrations/Midwife';
import { PregnantWoman } from '@/components/illustrations/PregnantWoman';
import { SheaBranch } from '@/components/illustrations/SheaBranch';
import { WelcomeFooter } from '@/components/onboarding/WelcomeFooter';
import { DeletionNotice } from '@/components/privacy/DeletionNotice';
import { CountryField } from '@/components/ProfileChoices';
import { Screen } from '@/components/Screen';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';

/** Below this window height in dp, a smaller picture keeps the countries in view. */
const SHORT_WINDOW_HEIGHT = 720;
const FULL_PICTURE_WINDOW_WIDTH = 360;

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { language, country, localAccounts } = useDeviceState();
  const update = useAction(useRuntime().device.updateState);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { width, height } = useWindowDimensions();
  const pictureScale =
    height < SHORT_WINDOW_HEIGHT ? 0.55 : Math.min(1, width / FULL_PICTURE_WINDOW_WIDTH);
  const otherLanguage = language === 'fr' ? 'en' : 'fr';

  return (
    <Screen
      header={
        <Header
          title={t('common.appName')}
          leading={localAccounts.length > 0 ? <BackButton /> : <SheaBranch size={40} />}
          actions={
            <Button
              variant="outlined"
              icon="globe"
              label={t(`common.languages.${otherLanguage}`)}
              onPress={() => update.run({ language: otherLanguage })}
              style={styles.languageButton}
            />
          }
        />
      }
      footer={
        <WelcomeFooter
          stepNumber={1}
          error={hasSubmitted && !country ? t('onboarding.welcome.countryRequired') : undefined}
          onContinue={() => (country ? router.push('/age') : setHasSubmitted(true))}
        />
      }
    >
      <DeletionNotice />
      <View style={styles.pictures}>
        <ChatBubbles size={76 * pictureScale} />
        <PregnantWoman size={164 * pictureScale} />
        <Midwife size={74 * pictureScale} />
      </View>
      <View style={styles.introduction}>
        <AppText variant="title" isCentered>
          {t('onboarding.welcome.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('onboarding.welcome.message')}
        </AppText>
      </View>
      <CountryField
        label={t('onboarding.welcome.country')}
        value={country}
        onChange={(value) => update.run({ country: value })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageButton: { minHeight: TOUCH_TARGET_SIZE },
  pictures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  introduction: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
