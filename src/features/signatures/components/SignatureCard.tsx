import {
  parseSignaturePath,
  SIGNATURE_SIZE,
  SIGNATURE_STROKE_WIDTH,
  type Signature,
} from '@kilopost/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CardSegment } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Row';
import { FIXED_COLORS, RADIUS, SPACING } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/joinParts';
import { DeliveryChip } from '../../outbox/components/DeliveryChip';
import { InkPath } from './InkPath';

const DRAWING_HEIGHT = 120;

export function SignatureCard({
  signature,
  timeText,
}: {
  signature: Signature;
  timeText: string;
}): ReactElement {
  const { t } = useTranslation();
  // Native SVG throws on malformed path data, so the stored text is never passed to it.
  const strokes = useMemo(
    () => parseSignaturePath(signature.svgPath),
    [signature.svgPath],
  );
  return (
    <CardSegment isFirst isLast>
      <Row
        title={signature.signerName}
        detail={joinParts([
          t('signatures.signedAt', { time: timeText }),
          signature.remarks,
        ])}
        trailing={<DeliveryChip recordId={signature.id} />}
      />
      <View
        accessible
        role="img"
        aria-label={t('signatures.drawing', { name: signature.signerName })}
        style={styles.paper}
      >
        <Svg
          width="100%"
          height={DRAWING_HEIGHT}
          viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
        >
          <InkPath strokes={strokes} strokeWidth={SIGNATURE_STROKE_WIDTH} />
        </Svg>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  paper: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.chip,
    backgroundColor: FIXED_COLORS.paper,
  },
});
