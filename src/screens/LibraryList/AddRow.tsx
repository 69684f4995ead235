import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { ListRow } from '@/components/library/ListRow';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';

type AddRowProps = {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** Name of the tier that the action needs and the player lacks. */
  tierLabel: string | undefined;
  onPress: () => void;
};

/** A dashed card for an action that adds to "My libraries". */
export const AddRow = ({
  icon,
  title,
  hint,
  tierLabel,
  onPress,
}: AddRowProps): ReactNode => (
  <Panel padded={false} style={styles.card}>
    <ListRow
      tile={icon}
      title={title}
      details={[hint]}
      statusLabels={tierLabel ? [tierLabel] : []}
      trailing={tierLabel ? <Pill label={tierLabel} /> : null}
      onPress={onPress}
    />
  </Panel>
);

const styles = StyleSheet.create({ card: { borderStyle: 'dashed' } });
