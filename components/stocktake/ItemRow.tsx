import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StocktakeItem } from '@/domain/stocktake/stocktake';

import { ContainerRow } from '../containers/ContainerRow';
import { AppText } from '../ui/AppText';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { STATUS_STYLES } from './statusStyles';
import { formatCorrection } from './stocktakeText';

interface ItemRowProps extends Partial<ListRowProps> {
  item: StocktakeItem;
  isSelected?: boolean;
}

/** A stocktake item, with the record as the stocktake copied it. */
export function ItemRow({ item, isSelected, children, ...rowProps }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { containerId, status } = item;
  const lines = (
    <>
      {status !== 'found' && status !== 'missing' && (
        <AppText variant="label" tone={STATUS_STYLES[status].tone}>
          {t(`stocktake.statuses.${status}`)}
        </AppText>
      )}
      {children}
    </>
  );

  if (containerId === null) {
    return (
      <ListRow {...STATUS_STYLES[status]} {...rowProps}>
        <AppText variant="number" tone="primary">
          {item.labelNo}
        </AppText>
        {lines}
      </ListRow>
    );
  }
  return (
    <ContainerRow
      container={{ ...item, id: containerId, propertyName: '', status: 'confirmed' }}
      detail={formatCorrection(item, t)}
      isSelected={isSelected}
      {...STATUS_STYLES[status]}
      {...rowProps}
    >
      {lines}
    </ContainerRow>
  );
}
