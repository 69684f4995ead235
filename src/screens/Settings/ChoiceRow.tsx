import { useState, type ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ChoiceSheet';
import { Row } from '@/components/Row';

type ChoiceRowProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shows the selected option and opens a sheet of all `options`. */
export const ChoiceRow = <Value,>(props: ChoiceRowProps<Value>): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find(
    option => option.value === props.value,
  );
  return (
    <>
      <Row
        title={props.title}
        value={selectedOption?.label}
        showChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
};
