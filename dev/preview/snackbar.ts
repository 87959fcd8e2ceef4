import { DARK_COLORS, FONTS, LIGHT_COLORS } from '@/constants/theme';
import type { SnackbarMessage } from '@/services/Services';

const ELEMENT_ID = 'snackbar';
const DURATION_MS = 5000;

export function dismissBrowserSnackbar(): void {
  document.getElementById(ELEMENT_ID)?.remove();
}

export function showBrowserSnackbar({ text, action }: SnackbarMessage): void {
  dismissBrowserSnackbar();
  const snackbar = Object.assign(document.createElement('div'), {
    id: ELEMENT_ID,
    role: 'status',
    textContent: text,
  });
  snackbar.style.cssText = `position: fixed; inset: auto 8px 80px; z-index: 10000; display: flex; gap: 16px;
    justify-content: space-between; padding: 14px 16px; border-radius: 8px; pointer-events: none;
    font: 15px ${FONTS.body}; background: ${LIGHT_COLORS.textPrimary}; color: ${DARK_COLORS.textPrimary}`;

  if (action) {
    const button = Object.assign(document.createElement('button'), { textContent: action.label });
    button.style.cssText = `all: unset; cursor: pointer; pointer-events: auto; color: ${DARK_COLORS.primary}`;
    button.addEventListener('click', () => {
      snackbar.remove();
      action.onPress();
    });
    snackbar.append(button);
  }
  document.body.append(snackbar);
  setTimeout(() => snackbar.remove(), DURATION_MS);
}
