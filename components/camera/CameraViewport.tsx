import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CAMERA_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAction } from '@/hooks/useAction';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import type { CameraPreviewProps } from '@/services/appServices';

import { IconButton } from '../ui/IconButton';
import { CameraGuide, type CameraGuideProps } from './CameraGuide';
import { CameraMessage } from './CameraMessage';

interface CameraViewportProps
  extends CameraGuideProps, Pick<CameraPreviewProps, 'onBarcodeScanned' | 'onReady'> {
  cameraRef?: CameraPreviewProps['ref'];
  /** Controls over the preview, shown only while the camera runs. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The camera with its permission states and torch. It is released when the screen loses focus. */
export function CameraViewport({
  cameraRef,
  onBarcodeScanned,
  onReady,
  children,
  style,
  ...guideProps
}: CameraViewportProps): ReactNode {
  const { t } = useTranslation();
  const { camera, system } = useRuntime().services;
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchEnabled, setIsTorchEnabled] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const allowCamera = useAction(requestPermission);
  const openSettings = useAction(() => system.openSettings());

  return (
    <View style={[styles.viewport, style]}>
      {permission === 'undetermined' && (
        <CameraMessage
          title={t('common.camera.askTitle')}
          message={t('common.camera.askMessage')}
          actionLabel={t('common.camera.allow')}
          onAction={allowCamera.run}
        />
      )}
      {permission === 'denied' && (
        <CameraMessage
          title={t('common.camera.deniedTitle')}
          message={t('common.camera.deniedMessage')}
          actionLabel={t('common.camera.openSettings')}
          onAction={openSettings.run}
        />
      )}
      {permission === 'granted' && hasFailed && (
        <CameraMessage
          title={t('common.camera.failedTitle')}
          message={t('common.camera.failedMessage')}
          actionLabel={t('common.retry')}
          onAction={() => setHasFailed(false)}
        />
      )}
      {permission === 'granted' && !hasFailed && isFocused && (
        <>
          <camera.Preview
            ref={cameraRef}
            isTorchEnabled={isTorchEnabled}
            onBarcodeScanned={onBarcodeScanned}
            onReady={onReady}
            onError={() => setHasFailed(true)}
          />
          <CameraGuide {...guideProps} />
          <IconButton
            icon={isTorchEnabled ? 'flashlight' : 'flashlight-outline'}
            label={t('common.camera.torch')}
            color={isTorchEnabled ? CAMERA_COLORS.background : CAMERA_COLORS.text}
            onPress={() => setIsTorchEnabled(!isTorchEnabled)}
            style={[
              styles.torch,
              guideProps.subject === 'page' ? styles.pageTorch : styles.labelTorch,
              isTorchEnabled && styles.enabledTorch,
            ]}
          />
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', backgroundColor: CAMERA_COLORS.background },
  torch: { position: 'absolute', backgroundColor: CAMERA_COLORS.control },
  pageTorch: { top: SPACING.xl, right: SPACING.xl },
  // Low enough that a toast's Undo button does not appear over it.
  labelTorch: { bottom: SPACING.xl + SPACING.sm, right: SPACING.sm },
  enabledTorch: { backgroundColor: CAMERA_COLORS.torch },
});
