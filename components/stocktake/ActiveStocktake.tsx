import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { type CaptureRequest, useItemAnswers } from '@/hooks/stocktake/useItemAnswers';
import { useFinishStocktake } from '@/hooks/stocktake/useStocktakeActions';
import { useStocktakeScanner } from '@/hooks/stocktake/useStocktakeScanner';
import type { StocktakeSummary } from '@/services/stocktake/stocktakeQueries';

import { ScannerPanel } from '../scanning/ScannerPanel';
import { TypeNumberButton } from '../scanning/TypeNumberButton';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';
import { LiveItemList, type LiveItemListHandle } from './LiveItemList';
import { StocktakeProgress } from './StocktakeProgress';
import { formatScope } from './stocktakeText';

interface ActiveStocktakeProps {
  stocktake: StocktakeSummary;
  headerActions: ReactNode;
  onBack: () => void;
  onCapture: (request: CaptureRequest) => void;
}

/** The camera above the live list of a stocktake in progress. */
export function ActiveStocktake(props: ActiveStocktakeProps): ReactNode {
  const { stocktake, headerActions, onBack, onCapture } = props;
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const listRef = useRef<LiveItemListHandle>(null);
  const scanner = useStocktakeScanner(stocktake.id, () => listRef.current?.scrollToTop());
  const { answerItem, answerSheets } = useItemAnswers(stocktake, onCapture);
  const finish = useFinishStocktake(stocktake);
  useFocusEffect(useCallback(() => system.acquireWakeLock(), [system]));

  return (
    <Screen
      title={formatScope(stocktake, t)}
      onBack={onBack}
      headerActions={headerActions}
      footer={
        <ButtonRow>
          <TypeNumberButton onSubmit={scanner.submitLabelNo} />
          <Button label={t('stocktake.finish.action')} onPress={finish.run} />
        </ButtonRow>
      }
    >
      <ScannerPanel scanner={scanner} hint={t('stocktake.scanHint')} />
      <View style={styles.progress}>
        <StocktakeProgress counts={stocktake.counts} />
      </View>
      <LiveItemList ref={listRef} stocktake={stocktake} onAnswer={answerItem} />
      {answerSheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
