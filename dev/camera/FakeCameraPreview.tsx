import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraPreviewProps } from '@/services/appServices';

import { useSimulationStore } from '../preview/simulationStore';
import { getPageImageUri } from '../samplePages/pageImages';
import { SampleLabelView } from './SampleLabelView';
import { SamplePageView } from './SamplePageView';

export function FakeCameraPreview({
  ref,
  isTorchEnabled,
  onBarcodeScanned,
  onReady,
}: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePicture }), []);

  const notifyReady = useEffectEvent(() => onReady?.());
  useEffect(() => {
    notifyReady();
  }, []);

  return (
    <div className="camera" data-torch={isTorchEnabled}>
      {onBarcodeScanned ? <SampleLabelView onScan={onBarcodeScanned} /> : <SamplePageView />}
    </div>
  );
}

async function takePicture(): Promise<string> {
  return getPageImageUri(useSimulationStore.getState().pageId);
}
