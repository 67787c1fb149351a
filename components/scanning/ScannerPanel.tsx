import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import type { LabelScanner } from '@/hooks/useLabelScanner';
import { useOverlayStore } from '@/stores/overlayStore';

import { CameraViewport } from '../camera/CameraViewport';
import { Notice } from '../ui/Notice';

interface ScannerPanelProps {
  scanner: LabelScanner;
  hint: string;
}

const CAMERA_TO_WINDOW_HEIGHT_RATIO = 0.23;

/** A camera strip above a list. Without permission it is one line, which leaves the list usable. */
export function ScannerPanel({ scanner, hint }: ScannerPanelProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { permission, requestPermission } = useCameraPermission();
  const allowCamera = useAction(requestPermission);
  const openSettings = useAction(() => system.openSettings());
  const isCovered = useOverlayStore((state) => state.openCount > 0);
  const height = Math.round(useWindowDimensions().height * CAMERA_TO_WINDOW_HEIGHT_RATIO);

  /** A scan under a sheet or dialog would change the counts that it asks about. */
  function handleBarcode(data: string): void {
    if (!isCovered) scanner.onBarcodeScanned(data);
  }

  if (permission === undefined || permission === 'granted') {
    return (
      <CameraViewport
        subject="label"
        hint={hint}
        feedback={scanner.feedback}
        onBarcodeScanned={handleBarcode}
        style={{ height }}
      />
    );
  }
  return (
    <View style={styles.notice}>
      {permission === 'denied' ? (
        <Notice
          icon="camera-outline"
          message={t('common.camera.deniedTitle')}
          action={{ label: t('common.camera.openSettings'), onPress: openSettings.run }}
        />
      ) : (
        <Notice
          tone="primary"
          icon="camera-outline"
          message={t('storeroom.cameraPrompt')}
          action={{ label: t('common.camera.allow'), onPress: allowCamera.run }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md },
});
