import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { TypeNumberSheet, type TypeNumberSheetProps } from './TypeNumberSheet';

/** A footer button that opens `TypeNumberSheet`, for a label that cannot be scanned. */
export function TypeNumberButton({ onSubmit }: Pick<TypeNumberSheetProps, 'onSubmit'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        label={t('storeroom.typing.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TypeNumberSheet onSubmit={onSubmit} onClose={() => setIsOpen(false)} />}
    </>
  );
}
