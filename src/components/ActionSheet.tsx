import type { ReactNode } from 'react';
import type { LucideIcon } from 'lucide-react-native';

import { runAfterSheetCloses } from '@/utils/runAfterSheetCloses';

import { AppIcon } from './AppIcon';
import { Pill } from './Pill';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  destructive?: boolean;
  /** Name of the tier that the action needs and the player lacks. */
  tierLabel?: string;
};

type ActionSheetProps = {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
};

/** Closes itself, then runs the chosen action. */
export const ActionSheet = ({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {actions.map(
        ({ label, icon, onPress, destructive, tierLabel }, index) => (
          <Row
            key={index}
            title={label}
            titleColor={destructive ? 'missed' : 'text'}
            leading={
              <AppIcon
                icon={icon}
                color={destructive ? 'missed' : 'textMuted'}
              />
            }
            trailing={tierLabel ? <Pill label={tierLabel} /> : null}
            onPress={() => {
              onClose();
              runAfterSheetCloses(onPress);
            }}
          />
        ),
      )}
    </RowGroup>
  </Sheet>
);
