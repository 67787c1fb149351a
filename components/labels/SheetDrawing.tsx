import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { FILL_COLORS, LIGHT_COLORS, PAPER_COLORS } from '@/constants/colors';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { LabelBatch } from '@/domain/labels/labelBatch';
import {
  LABEL_CONTENT,
  LABEL_SIZE,
  listLabelOrigins,
  PAGE_SIZE,
  type SheetLayout,
} from '@/domain/labels/labelGeometry';

interface SheetDrawingProps {
  batch: LabelBatch;
  layout: SheetLayout;
  style?: StyleProp<ViewStyle>;
}

const NUMBER_BAR_SIZE = { width: 26, height: 3 };

/** The first sheet of `batch`. At this size a code and a number are drawn as plain shapes. */
export function SheetDrawing({ batch, layout, style }: SheetDrawingProps): ReactNode {
  const styles = useStyles();
  const { labelNos, skippedCount } = batch;
  const { qrCode, number } = LABEL_CONTENT;
  const isPrinted = (labelIndex: number): boolean =>
    labelIndex >= skippedCount && labelIndex < skippedCount + labelNos.length;

  return (
    <View aria-hidden style={[styles.paper, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}`}>
        {/* The offset moves the ink, not the labels on the paper. */}
        {listLabelOrigins({ ...layout, offsetX: 0, offsetY: 0 }).map(({ x, y }, labelIndex) => (
          <Rect
            key={labelIndex}
            x={x}
            y={y}
            width={LABEL_SIZE.width}
            height={LABEL_SIZE.height}
            rx={LABEL_SIZE.cornerRadius}
            fill={getLabelFill(labelIndex - skippedCount, labelNos.length)}
            stroke={PAPER_COLORS.outline}
            strokeWidth={0.7}
          />
        ))}
        {listLabelOrigins(layout).map(
          ({ x, y }, labelIndex) =>
            isPrinted(labelIndex) && (
              <G
                key={labelIndex}
                fill={labelIndex === skippedCount ? FILL_COLORS.primary : PAPER_COLORS.ink}
                opacity={labelIndex === skippedCount ? 1 : 0.45}
              >
                <Rect x={x + qrCode.x} y={y + qrCode.y} width={qrCode.size} height={qrCode.size} />
                <Rect
                  {...NUMBER_BAR_SIZE}
                  x={x + number.centerX - NUMBER_BAR_SIZE.width / 2}
                  y={y + number.baselineY - NUMBER_BAR_SIZE.height}
                  rx={1}
                />
              </G>
            ),
        )}
      </Svg>
    </View>
  );
}

/** `batchIndex` is negative for a peeled label, which is grey. The first label is tinted. */
function getLabelFill(batchIndex: number, labelCount: number): string {
  if (batchIndex < 0) return LIGHT_COLORS.border;
  return batchIndex === 0 && labelCount > 0 ? LIGHT_COLORS.primary.tint : PAPER_COLORS.paper;
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAPER_COLORS.paper,
    boxShadow: colors.cardShadow,
  },
}));
