import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '@/contexts/RuntimeContext';
import { parseScannedLabelNo } from '@/domain/labels/labelNo';

/** The camera reports a code many times a second; it counts again after this long out of view. */
const REPEAT_INTERVAL_MS = 1500;
const FEEDBACK_DURATION_MS = 2000;

export interface ScanFeedback {
  tone: 'success' | 'warning' | 'error';
  message: string;
}

export interface LabelScanner {
  /** For `CameraViewport`. */
  onBarcodeScanned(data: string): void;
  feedback: ScanFeedback | null;
  /** Flashes the brackets, with a haptic and an announcement. */
  showFeedback(feedback: ScanFeedback): void;
}

/** Calls `onLabelScanned` once each time a label comes into view. Other codes get a hint. */
export function useLabelScanner(onLabelScanned: (labelNo: string) => void): LabelScanner {
  const { t } = useTranslation();
  const { clock, system } = useRuntime().services;
  const lastSeenMsByData = useRef(new Map<string, number>());
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);

  useEffect(() => {
    if (!feedback) return undefined;
    const timer = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [feedback]);

  function showFeedback(newFeedback: ScanFeedback): void {
    system.triggerHaptic(newFeedback.tone);
    AccessibilityInfo.announceForAccessibility(newFeedback.message);
    setFeedback(newFeedback);
  }

  function onBarcodeScanned(data: string): void {
    const nowMs = clock.now().getTime();
    const lastSeenMs = lastSeenMsByData.current.get(data) ?? -Infinity;
    lastSeenMsByData.current.set(data, nowMs);
    if (nowMs - lastSeenMs < REPEAT_INTERVAL_MS) return;

    const labelNo = parseScannedLabelNo(data);
    if (labelNo) onLabelScanned(labelNo);
    else showFeedback({ tone: 'warning', message: t('common.camera.notALabel') });
  }

  return { onBarcodeScanned, feedback, showFeedback };
}
