import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListenSection } from '@/components/learn/ListenSection';
import { ReadSection } from '@/components/learn/ReadSection';
import { StationSection } from '@/components/learn/StationSection';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { ScreenFrame } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SPACING } from '@/constants/theme';

const SECTIONS = ['read', 'listen', 'radio', 'tv'] as const;

/** Takes the optional route parameters `section` and `topic`. */
export default function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const section = SECTIONS.find((candidate) => candidate === params.section) ?? 'read';
  const searchButton = (
    <IconButton
      icon="search"
      label={t('learn.search.title')}
      onPress={() => router.navigate('/search')}
    />
  );
  return (
    <ScreenFrame header={<MemberTabHeader title={t('common.tabs.learn')} action={searchButton} />}>
      <View style={styles.sections}>
        <SegmentedControl
          choices={SECTIONS.map((value) => ({ value, label: t(`learn.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value, topic: 'all' })}
        />
      </View>
      {section === 'read' && <ReadSection />}
      {section === 'listen' && <ListenSection />}
      {(section === 'radio' || section === 'tv') && <StationSection key={section} kind={section} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
