import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { Camera, CameraPreviewProps } from '@/services/appServices';

import { FakeCameraPermission } from './FakeCameraPermission';

/** An image file's content: the text on the page, or the error that reading it raises. */
export type PageContent = string | Error;

export class FakeCamera implements Camera {
  readonly permission = new FakeCameraPermission();
  readonly Preview = createPreview(this);
  /** The props of each mounted preview; empty when the camera is released. */
  readonly mountedPreviews = new Set<CameraPreviewProps>();
  /** While set, `takePicture` rejects with it. */
  captureError: Error | null = null;
  private readonly queuedPages: PageContent[] = [];
  private pictureCount = 0;

  constructor(private readonly imagesByUri: Map<string, PageContent>) {}

  get isActive() {
    return this.mountedPreviews.size > 0;
  }

  get isTorchEnabled() {
    return [...this.mountedPreviews].some((preview) => preview.isTorchEnabled);
  }

  async getPermission() {
    return this.permission.status;
  }

  async requestPermission() {
    return this.permission.request();
  }

  /** Each picture consumes one queued page. With none queued, it shows a blank page. */
  queuePage(content: PageContent) {
    this.queuedPages.push(content);
  }

  async takePicture() {
    if (this.captureError) throw this.captureError;
    this.pictureCount += 1;
    const uri = `file:///cache/camera/${this.pictureCount}.jpg`;
    this.imagesByUri.set(uri, this.queuedPages.shift() ?? '');
    return uri;
  }

  emitBarcode(data: string) {
    const scanners = [...this.mountedPreviews].filter((preview) => preview.onBarcodeScanned);
    if (scanners.length === 0) throw new Error('No mounted camera preview has onBarcodeScanned');
    scanners.forEach((scanner) => scanner.onBarcodeScanned?.(data));
  }

  emitMountError() {
    [...this.mountedPreviews].forEach((preview) => preview.onError?.());
  }
}

function createPreview(camera: FakeCamera) {
  return function FakeCameraPreview({ ref, ...props }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePicture: () => camera.takePicture() }), []);

    useEffect(() => {
      camera.mountedPreviews.add(props);
      return () => void camera.mountedPreviews.delete(props);
    });

    const notifyReady = useEffectEvent(() => props.onReady?.());
    useEffect(() => notifyReady(), []);

    return null;
  };
}
