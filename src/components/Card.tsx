import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a divider between each two. */
export function RowCard({ style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.rowCard, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    padding: SPACING.lg,
    gap: SPACING.md,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  rowCard: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
