import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';

jest.mock('@/providers/ThemeProvider', () => ({ useColors: () => ({}) }));

it('enlarges the line of a title to its glyphs without moving its neighbors', () => {
  render(
    <AppText variant="title" style={{ fontSize: 30, lineHeight: 35 }}>
      Règles
    </AppText>,
  );

  expect(screen.getByText('Règles')).toHaveStyle({ lineHeight: 41, marginVertical: -3 });
});

it('keeps a line height that already fits the glyphs', () => {
  render(
    <AppText variant="title" style={{ fontSize: 30, lineHeight: 50 }}>
      Règles
    </AppText>,
  );

  expect(screen.getByText('Règles')).toHaveStyle({ lineHeight: 50 });
});

it('maps aria-live to the native live region prop', () => {
  render(<AppText aria-live="polite">5 jours</AppText>);

  expect(screen.getByText('5 jours')).toHaveProp('accessibilityLiveRegion', 'polite');
});
