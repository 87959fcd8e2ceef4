import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeech } from '@/hooks/urgentHelp/useSpeech';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

interface ListenButtonProps extends Pick<ButtonProps, 'accent' | 'variant' | 'style'> {
  /** Plain text of any length, in the app's language. */
  text: string;
  /** Shows only the icon, for a header or a row. */
  isCompact?: boolean;
}

/** Reads a text aloud with the phone's voice. A second tap stops it. */
export function ListenButton({
  text,
  isCompact,
  accent = 'primary',
  variant = 'tonal',
  style,
}: ListenButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeech(text);
  const control = {
    icon: isSpeaking ? 'stop-circle' : 'volume-2',
    label: t(isSpeaking ? 'urgentHelp.speech.stop' : 'urgentHelp.speech.listen'),
    onPress: toggleSpeech,
  } as const;

  if (isCompact) {
    return <IconButton {...control} color={accent} variant={isSpeaking ? 'filled' : 'outlined'} />;
  }
  return <Button {...control} accent={accent} variant={variant} style={style} />;
}
