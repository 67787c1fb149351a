import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAMERA_COLORS, DARK_COLORS, type Tone } from '@/constants/colors';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TONE_ICONS } from '../ui/toneIcons';
import { CornerBrackets } from './CornerBrackets';

export interface CameraFeedback {
  tone: Tone;
  message: string;
}

export interface CameraGuideProps {
  subject: 'page' | 'label';
  hint: string;
  /** Colours the brackets and replaces the hint. */
  feedback?: CameraFeedback | null;
}

/** The dimmed surround, the corner brackets and the hint over a camera preview. */
export function CameraGuide({ subject, hint, feedback }: CameraGuideProps): ReactNode {
  const color = feedback ? DARK_COLORS[feedback.tone].text : CAMERA_COLORS.text;
  const isLabel = subject === 'label';

  return (
    <View style={styles.guide}>
      <View style={[styles.margin, isLabel && styles.growing]} />
      <View style={isLabel ? styles.labelBand : styles.pageBand}>
        <View style={[styles.margin, isLabel && styles.growing]} />
        <View style={isLabel ? styles.labelFrame : styles.growing}>
          <CornerBrackets color={color} />
        </View>
        <View style={[styles.margin, isLabel && styles.growing]} />
      </View>
      <View style={[styles.margin, isLabel && styles.growing]}>
        <View style={styles.hintBox}>
          {feedback && <Icon name={TONE_ICONS[feedback.tone]} color={color} />}
          <AppText
            variant="label"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={[styles.hint, { color }]}
          >
            {feedback?.message ?? hint}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  growing: { flexGrow: 1 },
  margin: { minWidth: SPACING.md, minHeight: SPACING.md, backgroundColor: CAMERA_COLORS.surround },
  pageBand: { flex: 1, flexDirection: 'row' },
  labelBand: { flexDirection: 'row', flexBasis: 170, flexShrink: 1 },
  labelFrame: { width: '60%' },
  // Opaque, so that the text keeps its contrast over white paper.
  hintBox: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.row,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.dialog,
    backgroundColor: CAMERA_COLORS.background,
  },
  hint: { flexShrink: 1, textAlign: 'center' },
});
