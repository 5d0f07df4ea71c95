import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { Text } from '@/components/ui';
import { FIXED_LAYOUT_FONT_SCALE, spacing, textVariants } from '@/theme/tokens';

export interface AxisLabel {
  text: string;
  /** Pixels from the left edge on the x axis, or from the top edge on the y axis. */
  offset: number;
}

export const LABEL_HEIGHT = textVariants.detail.lineHeight * FIXED_LAYOUT_FONT_SCALE;
/** An upper estimate for digits and dates; labels are placed before they can be measured. */
const CHARACTER_WIDTH = 0.6 * textVariants.detail.fontSize * FIXED_LAYOUT_FONT_SCALE;
const MIN_Y_LABEL_LENGTH = 3;

export const X_AXIS_HEIGHT = LABEL_HEIGHT + spacing.xs;

export function getYAxisWidth(labelTexts: readonly string[]): number {
  const maxLength = Math.max(MIN_Y_LABEL_LENGTH, ...labelTexts.map((text) => text.length));
  return CHARACTER_WIDTH * maxLength + spacing.xs;
}

/** Whether `index` is an end label with a neighbour closer than its own width. */
function isOverlappingEndLabel(labels: readonly AxisLabel[], index: number): boolean {
  if (index > 0 && index < labels.length - 1) return false;
  const label = labels[index];
  const neighbor = labels[index === 0 ? 1 : index - 1];
  if (!label || !neighbor) return false;
  return Math.abs(neighbor.offset - label.offset) < label.text.length * CHARACTER_WIDTH;
}

function AxisText({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="detail"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

interface ChartAxesProps {
  xLabels: readonly AxisLabel[];
  yLabels: readonly AxisLabel[];
  plotWidth: number;
}

/** Labels below and to the right of a plot. The chart's own label replaces them when spoken. */
export function ChartAxes({ xLabels, yLabels, plotWidth }: ChartAxesProps): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      {yLabels.map(({ text, offset }) => (
        <AxisText key={offset} text={text} style={{ right: 0, top: offset - LABEL_HEIGHT / 2 }} />
      ))}
      {xLabels.map(({ text, offset }, index) => {
        if (isOverlappingEndLabel(xLabels, index)) return null;
        // The margin holds a label of wide digits, such as "100", at the largest font scale.
        const width = text.length * CHARACTER_WIDTH + spacing.sm;
        let style: TextStyle = { left: offset - width / 2, textAlign: 'center' };
        if (offset < width / 2) style = { left: 0, textAlign: 'left' };
        if (offset > plotWidth - width / 2) style = { left: plotWidth - width, textAlign: 'right' };
        return <AxisText key={offset} text={text} style={{ ...style, width, bottom: 0 }} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  label: { position: 'absolute', height: LABEL_HEIGHT, paddingTop: spacing.xxs },
});
