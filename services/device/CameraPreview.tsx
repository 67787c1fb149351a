import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../appServices';
import { runFileOperation } from './fileOperations';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code128'] };
const JPEG_QUALITY = 0.9;

async function takePicture(view: CameraView | null): Promise<string> {
  const picture = await view?.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false });
  // On iOS, a picture that could not be written resolves without a URI.
  if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
  return picture.uri;
}

export function CameraPreview({
  ref,
  isTorchEnabled,
  onBarcodeScanned,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      takePicture: (): Promise<string> => runFileOperation(() => takePicture(viewRef.current)),
    }),
    [],
  );

  function handleReady(): void {
    setIsReady(true);
    onReady?.();
  }

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      // The torch can be switched only on a camera that is running.
      enableTorch={isReady && isTorchEnabled}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeScanned && (({ data }) => onBarcodeScanned(data))}
      onCameraReady={handleReady}
      onMountError={onError}
    />
  );
}
