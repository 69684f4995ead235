import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SingleLineText } from './SingleLineText';

type TitleBlockProps = { title: string; subtitle: string };

export const TitleBlock = ({ title, subtitle }: TitleBlockProps): ReactNode => (
  <View style={styles.block}>
    <SingleLineText role="heading" variant="heading">
      {title}
    </SingleLineText>
    <SingleLineText variant="secondary" color="textMuted" tabular>
      {subtitle}
    </SingleLineText>
  </View>
);

const styles = StyleSheet.create({ block: { flex: 1 } });
