import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ScreenFrame } from '../Screen';

interface ChatScreenProps {
  header: ReactNode;
  /** A MessageList, then a Composer. */
  children: ReactNode;
}

/** Shrinks when the keyboard opens, so that the composer and the latest message stay visible. */
export function ChatScreen({ header, children }: ChatScreenProps): ReactElement {
  return (
    <ScreenFrame header={header}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
