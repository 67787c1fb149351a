import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocationScope } from '@/domain/locations/locationScope';

import { IconButton } from '../ui/IconButton';
import { RenameSheet } from './RenameSheet';

interface RenameButtonProps {
  scope: LocationScope;
  onRenamed: () => void;
}

/** A header button that opens `RenameSheet`. */
export function RenameButton({ scope, onRenamed }: RenameButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t(scope.shelf === null ? 'storeroom.rename.site' : 'storeroom.rename.shelf')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RenameSheet scope={scope} onRenamed={onRenamed} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
