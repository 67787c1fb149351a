import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import type { LabelScanner } from '@/hooks/useLabelScanner';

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
  const height = Math.round(useWindowDimensions().height * CAMERA_TO_WINDOW_HEIGHT_RATIO);

  if (permission === undefined || permission === 'granted') {
    return (
      <CameraViewport
        subject="label"
        hint={hint}
        feedback={scanner.feedback}
        onBarcodeScanned={scanner.onBarcodeScanned}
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
