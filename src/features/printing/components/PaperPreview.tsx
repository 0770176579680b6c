import {
  layOutDocument,
  PAPER_SIZES,
  type PaperDrawing,
  type PrintBlock,
  type PrintFormat,
} from '@kilopost/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  FIXED_COLORS,
  createThemedStyles,
  SPACING,
} from '../../../shared/theme';

/** Slightly above the 0.602 em of the system's monospaced fonts, so that a full line never wraps. */
const CHARACTER_WIDTH_EM = 0.61;
const LINE_HEIGHT_EM = 1.45;
const MAX_FONT_SIZE = 15;
const PEN_WIDTH_DOTS = 3;

interface PaperPreviewProps {
  blocks: PrintBlock[];
  format: PrintFormat;
  maxWidth: number;
}

/** Draws the lines that the printer receives. */
export const PaperPreview = memo(function PaperPreviewContent({
  blocks,
  format,
  maxWidth,
}: PaperPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lineWidthEm =
    PAPER_SIZES[format.paperWidth].columnCount * CHARACTER_WIDTH_EM;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor((maxWidth - 2 * SPACING.lg) / lineWidthEm),
  );
  const lineWidth = fontSize * lineWidthEm;
  // The right margin is part of each line, as room for a font size that Android rounds up.
  const textStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_EM),
    width: lineWidth + SPACING.lg,
  };
  return (
    <View aria-label={t('printing.preview')} style={styles.paper}>
      {layOutDocument(blocks, format).map((line, index) =>
        line.kind === 'drawing' ? (
          <Drawing key={index} drawing={line} width={lineWidth} />
        ) : (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.line, textStyle, line.isBold && styles.boldLine]}
          >
            {line.text}
          </Text>
        ),
      )}
    </View>
  );
});

function Drawing({
  drawing,
  width,
}: {
  drawing: PaperDrawing;
  width: number;
}): ReactElement {
  // "h0" makes a stroke of one point visible.
  const path = drawing.polylines
    .map(
      points =>
        `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0`,
    )
    .join('');
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * drawing.height) / drawing.width}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
    >
      <Path
        d={path}
        fill="none"
        stroke={FIXED_COLORS.ink}
        strokeWidth={PEN_WIDTH_DOTS}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = createThemedStyles(colors => ({
  paper: {
    alignSelf: 'center',
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.lg,
    borderRadius: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: FIXED_COLORS.paper,
  },
  line: {
    color: FIXED_COLORS.ink,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  boldLine: { fontWeight: 'bold' },
}));
