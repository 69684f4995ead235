import type { ReactNode } from 'react';
import Check from 'lucide-react-native/icons/check';

import { AppIcon } from './AppIcon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

type ChoiceSheetProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** Selects one of `options`, then closes. */
export const ChoiceSheet = <Value,>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {options.map(option => (
        <Row
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.detail}
          trailing={
            option.value === value && (
              <AppIcon icon={Check} color="accentText" />
            )
          }
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);
