import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing also closes the sheet. */
export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <MenuGroup>
        {choices.map(({ value, ...rowProps }) => (
          <MenuRow
            key={String(value)}
            {...rowProps}
            isChecked={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </MenuGroup>
    </Sheet>
  );
}
