import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { createStylesHook } from '@/providers/ThemeProvider';

interface DangerCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function DangerCard({ style, children }: DangerCardProps): ReactElement {
  return <Card style={[useStyles().card, style]}>{children}</Card>;
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.dangerContainer, borderColor: colors.dangerOutline },
}));
