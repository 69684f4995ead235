import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SingleLineText } from './SingleLineText';

/** A longer title is set smaller, since its end often tells it from its neighbors. */
const MAX_HEADING_LENGTH = 20;

type TitleBlockProps = { title: string; subtitle: string };

export const TitleBlock = ({ title, subtitle }: TitleBlockProps): ReactNode => (
  <View style={styles.block}>
    <SingleLineText
      role="heading"
      variant={title.length > MAX_HEADING_LENGTH ? 'strong' : 'heading'}
    >
      {title}
    </SingleLineText>
    <SingleLineText variant="secondary" color="textMuted" tabular>
      {subtitle}
    </SingleLineText>
  </View>
);

const styles = StyleSheet.create({ block: { flex: 1 } });
