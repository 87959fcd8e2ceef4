import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useShowError } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/providers/RuntimeProvider';

interface SpeechControls {
  isSpeaking: boolean;
  toggleSpeech(): void;
}

/**
 * Reads `text` aloud on demand. Others may be within earshot, so speech stops as soon as the text
 * is no longer on screen: on a change of `text`, on blur, on unmount and in the background.
 */
export function useSpeech(text: string): SpeechControls {
  const { t } = useTranslation();
  const { speech, audio, lifecycle, system } = useServices();
  const { language } = useDeviceState();
  const showError = useShowError();
  // Undefined outside a navigator, where useFocusEffect would throw.
  const navigation = use(NavigationContext);
  // The speech engine is shared: stopping it unconditionally would cut off another caller's text.
  const ownsUtterance = useRef(false);

  const speakAction = useAction(async () => {
    audio.pause();
    ownsUtterance.current = true;
    await speech
      .speak(text, language)
      .catch(() => system.showSnackbar({ text: t('urgentHelp.speech.missingVoice') }));
    ownsUtterance.current = false;
  });

  const stopSpeech = useCallback(() => {
    if (ownsUtterance.current) {
      speech.stop().catch(showError);
    }
  }, [speech, showError]);

  useEffect(() => stopSpeech, [stopSpeech, text]);
  useEffect(() => navigation?.addListener('blur', stopSpeech), [navigation, stopSpeech]);
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          stopSpeech();
        }
      }),
    [lifecycle, stopSpeech],
  );

  return {
    isSpeaking: speakAction.isPending,
    toggleSpeech: speakAction.isPending ? stopSpeech : speakAction.run,
  };
}
