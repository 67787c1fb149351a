import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLabelNo } from '@/domain/labels/parseLabelNo';
import type { SearchRequest } from '@/services/search/searchContainers';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface NoMatchStateProps {
  request: SearchRequest;
  onChangeRequest: (request: SearchRequest) => void;
  onRegister: (labelNo: string) => void;
}

export function NoMatchState({
  request,
  onChangeRequest,
  onRegister,
}: NoMatchStateProps): ReactNode {
  const { t } = useTranslation();
  const { query, site, docType } = request;
  const labelNo = parseLabelNo(query);

  function selectAction(): { label: string; onPress: () => void } {
    if (site || docType)
      return { label: t('search.clearFilters'), onPress: () => onChangeRequest({ query }) };
    if (labelNo)
      return { label: t('search.register', { labelNo }), onPress: () => onRegister(labelNo) };
    return { label: t('search.startOver'), onPress: () => onChangeRequest({ query: '' }) };
  }

  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('search.noMatch')}
      message={t('search.noMatchMessage')}
    >
      <Button variant="outline" {...selectAction()} />
    </EmptyState>
  );
}
