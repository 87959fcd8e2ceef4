import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { COLORS_BY_ROLE, LIGHT_COLORS, type Colors } from '@/constants/theme';
import { getActiveAccount, type SessionStore } from '@/stores/sessionStore';

const ColorsContext = createContext(LIGHT_COLORS);

interface ThemeProviderProps {
  session: SessionStore;
  children: ReactNode;
}

/** Follows the system's light or dark setting, with the accent of the signed-in role. */
export function ThemeProvider({ session, children }: ThemeProviderProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const role = useStore(session, (state) => getActiveAccount(state)?.getProfile().role ?? 'member');
  return <ColorsContext value={COLORS_BY_ROLE[role][scheme]}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that gives the style sheet for the current colors, built once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
