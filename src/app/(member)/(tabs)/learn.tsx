import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListenSection } from '@/components/learn/ListenSection';
import { ReadSection } from '@/components/learn/ReadSection';
import { StationSection } from '@/components/learn/StationSection';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { ScreenFrame } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';

const SECTIONS = ['read', 'listen', 'radio', 'tv'] as const;
/** In dp at the default text size. A narrower header has no room for the search button. */
const MIN_FULL_HEADER_WIDTH = 335;

/** Takes the optional route parameters `section` and `topic`. */
export default function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const section = SECTIONS.find((candidate) => candidate === params.section) ?? 'read';
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_FULL_HEADER_WIDTH * Math.max(1, fontScale);
  const search = {
    icon: 'search',
    label: t('learn.search.title'),
    onPress: () => router.navigate('/search'),
  } as const;
  return (
    <ScreenFrame
      header={
        <MemberTabHeader
          title={t('common.tabs.learn')}
          action={!isNarrow && <IconButton {...search} />}
        />
      }
    >
      <View style={styles.sections}>
        <SegmentedControl
          choices={SECTIONS.map((value) => ({ value, label: t(`learn.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value, topic: 'all' })}
        />
      </View>
      {section === 'read' && (
        <ReadSection header={isNarrow && <Button variant="outlined" {...search} />} />
      )}
      {section === 'listen' && <ListenSection />}
      {(section === 'radio' || section === 'tv') && <StationSection key={section} kind={section} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
