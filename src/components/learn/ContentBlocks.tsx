import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { getBlockText } from '@/lib/learn/contentText';
import type { ContentBlock } from '@/lib/learn/library';
import { createStylesHook } from '@/providers/ThemeProvider';

const LINE_HEIGHT = 26;

function Block({ block }: { block: ContentBlock }): ReactElement {
  const styles = useStyles();
  if (block.type === 'heading') {
    return (
      <AppText variant="heading" role="heading" aria-level={2} color="primary">
        {getBlockText(block)}
      </AppText>
    );
  }
  const paragraph = (
    <AppText style={styles.paragraph}>
      {block.spans.map(({ text, isBold }, index) => (
        <Text key={index} style={isBold && styles.highlight}>
          {text}
        </Text>
      ))}
    </AppText>
  );
  if (block.type !== 'listItem') {
    return paragraph;
  }
  return (
    <View style={styles.listItem}>
      <AppText variant="heading" color="primary" isCentered style={styles.marker}>
        {block.ordinal === undefined ? '•' : `${block.ordinal}.`}
      </AppText>
      {paragraph}
    </View>
  );
}

export function ContentBlocks({ blocks }: { blocks: ContentBlock[] }): ReactElement {
  return (
    <View style={useStyles().blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  blocks: { gap: SPACING.sm },
  paragraph: { fontSize: 17, lineHeight: LINE_HEIGHT },
  // The body typeface has one weight, so bold text gets a highlighter stroke.
  highlight: { backgroundColor: colors.warningContainer, color: colors.warning },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  marker: { minWidth: 18, flexShrink: 0, lineHeight: LINE_HEIGHT },
}));
