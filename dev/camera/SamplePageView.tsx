import type { ReactElement } from 'react';

import { useSimulationStore } from '../preview/simulationStore';
import { getPageImageUri } from '../samplePages/pageImages';
import { SAMPLE_PAGE_IDS } from '../samplePages/samplePages';
import { CameraArrows } from './CameraArrows';

export function SamplePageView(): ReactElement {
  const pageId = useSimulationStore((simulation) => simulation.pageId);

  function stepPage(offset: number): void {
    const index = (SAMPLE_PAGE_IDS.indexOf(pageId) + offset) % SAMPLE_PAGE_IDS.length;
    useSimulationStore.setState({ pageId: SAMPLE_PAGE_IDS.at(index) });
  }

  return (
    <>
      <img src={getPageImageUri(pageId)} alt={`Sample page ${pageId}`} />
      <CameraArrows itemName="sample page" onStep={stepPage} />
    </>
  );
}
