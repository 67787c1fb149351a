import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';

import { FILL_COLORS, PAPER_COLORS } from '@/constants/colors';
import { createQrCodePath } from '@/domain/labels/createQrCodePath';
import { LABEL_CONTENT, LABEL_SIZE } from '@/domain/labels/labelGeometry';

const OUTLINE_WIDTH = 0.4;
/** Glyphs are laid out larger and scaled down, because small font sizes are rounded. */
const GLYPH_MAGNIFICATION = 10;

/** One label, enlarged. */
export const LabelDrawing = memo(function LabelDrawing({
  labelNo,
}: {
  labelNo: string;
}): ReactNode {
  const { width, height, cornerRadius } = LABEL_SIZE;
  const { qrCode, number } = LABEL_CONTENT;

  return (
    <View aria-hidden style={styles.label}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect
          x={OUTLINE_WIDTH / 2}
          y={OUTLINE_WIDTH / 2}
          width={width - OUTLINE_WIDTH}
          height={height - OUTLINE_WIDTH}
          rx={cornerRadius}
          fill={PAPER_COLORS.paper}
          stroke={FILL_COLORS.primary}
          strokeWidth={OUTLINE_WIDTH}
        />
        <Path
          transform={`translate(${qrCode.x} ${qrCode.y}) scale(${qrCode.moduleSize})`}
          d={createQrCodePath(labelNo)}
          fill={PAPER_COLORS.ink}
        />
        <Text
          transform={`translate(${number.centerX} ${number.baselineY}) scale(${1 / GLYPH_MAGNIFICATION})`}
          textAnchor="middle"
          fontFamily="Helvetica"
          fontWeight="bold"
          fontSize={number.fontSize * GLYPH_MAGNIFICATION}
          fill={PAPER_COLORS.ink}
        >
          {labelNo}
        </Text>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  label: { width: '100%', aspectRatio: LABEL_SIZE.width / LABEL_SIZE.height },
});
