import { formatLabelNo } from '@/domain/labels/labelNo';

import { restoreContainers } from '../restoreContainers';
import type { Scenario } from '../scenario';

export const runScenario: Scenario = async (context) => {
  const { page, t, controls, capture, allowConsoleError } = context;
  const getButton = (name: string) => page.getByRole('button', { name }).last();
  const openReview = () => page.getByRole('tab', { name: t('common.tabs.review') }).click();

  await openReview();
  await page.getByText(t('review.empty')).waitFor();
  await capture('nothing-to-review');

  await controls.loadSampleRecords(120);
  await openReview();
  await page.getByRole('button', { name: t('review.all'), exact: true }).waitFor();
  await capture('undecided');

  await getButton(t('stocktake.title')).click();
  await page.getByRole('button', { name: /^棚1/ }).click();
  await getButton(t('stocktake.finish.action')).click();
  await page.getByText(t('stocktake.finish.title')).waitFor();
  await getButton(t('stocktake.finish.action')).click();
  await getButton(t('stocktake.report.share')).waitFor();
  await controls.restartApp();
  await openReview();
  await getButton(t('review.groups.missing')).waitFor();
  await capture('missing');

  await restoreContainers(context, [
    { labelNo: 'D-000001', title: '青葉ハイツ 修繕工事一式', site: '本社書庫', shelf: '棚4' },
    ...Array.from({ length: 100 }, (_, index) => ({
      labelNo: formatLabelNo(121 + index),
      site: '第二倉庫',
      status: 'undecided' as const,
      undecidedReason: 'sealed_envelope' as const,
    })),
  ]);
  await openReview();
  await page.getByRole('tab', { name: '99+' }).waitFor();
  await getButton(t('review.renumber')).waitFor();
  await capture('number-used-twice');

  await getButton(t('review.renumber')).click();
  await getButton(t('review.renumberConfirm')).waitFor();
  await capture('renumber-confirmation');

  await getButton(t('review.renumberConfirm')).click();
  await getButton(t('review.printLabel')).waitFor();
  await capture('renumbered');

  // A missing container's row reads the time zone while it renders.
  allowConsoleError(/injected failure/);
  await page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('injected failure');
    };
  });
  await getButton(t('review.groups.missing')).click();
  await page.getByText(t('common.errors.unexpectedTitle')).waitFor();
  await capture('unexpected-error');
};
