import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useLabelScanner } from '@/hooks/useLabelScanner';

import { CameraViewport } from './CameraViewport';
import { DarkOverlay } from './DarkOverlay';

interface LabelScanOverlayProps {
  onLabelScanned: (labelNo: string) => void;
  onClose: () => void;
}

/** Scans one label on a full screen, then closes. */
export function LabelScanOverlay({ onLabelScanned, onClose }: LabelScanOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  // A second label in view can be reported before the overlay has unmounted.
  const hasScanned = useRef(false);
  const scanner = useLabelScanner((labelNo) => {
    if (hasScanned.current) return;
    hasScanned.current = true;
    system.triggerHaptic('success');
    onClose();
    onLabelScanned(labelNo);
  });

  return (
    <DarkOverlay title={t('common.camera.scanTitle')} onClose={onClose}>
      <CameraViewport
        subject="label"
        hint={t('common.camera.scanHint')}
        feedback={scanner.feedback}
        onBarcodeScanned={scanner.onBarcodeScanned}
        style={styles.viewport}
      />
    </DarkOverlay>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
