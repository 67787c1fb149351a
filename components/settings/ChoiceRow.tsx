import { type ReactNode, useState } from 'react';

import { useAction } from '@/hooks/useAction';

import { type Choice, ChoiceSheet } from '../ui/ChoiceSheet';
import type { IconName } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => Promise<void>;
}

/** A row that shows a setting's value and opens its choices. */
export function ChoiceRow<Value>({
  icon,
  onSelect,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const select = useAction(onSelect);
  const selectedChoice = sheetProps.choices.find(({ value }) => value === sheetProps.selectedValue);
  return (
    <>
      <MenuRow
        icon={icon}
        title={sheetProps.title}
        value={selectedChoice?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet {...sheetProps} onSelect={select.run} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
