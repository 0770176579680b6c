import {
  buildSignaturePath,
  fitStrokes,
  type Polyline,
} from '@kilopost/domain';
import { useMemo, useState } from 'react';

interface PadSize {
  width: number;
  height: number;
}

/** Strokes with the size of the pad that they were drawn on. */
type StrokeSet = PadSize & { strokes: Polyline[] };

export interface SignatureDrawing {
  /** In the coordinates of the pad at its current size. */
  strokes: Polyline[];
  /** Built from the strokes as drawn, whatever the pad's current size. Empty for mere dots. */
  svgPath: string;
  setPadSize: (size: PadSize) => void;
  addStroke: (stroke: Polyline) => void;
  clearStrokes: () => void;
}

const EMPTY_STROKE_SET: StrokeSet = { width: 0, height: 0, strokes: [] };

/** Holds the strokes outside the pad, and fits them into it after a rotation. */
export function useSignatureDrawing(): SignatureDrawing {
  const [padSize, setPadSize] = useState<PadSize>(EMPTY_STROKE_SET);
  // A resize does not change it, so strokes that shrank for the keyboard grow back.
  const [strokeSet, setStrokeSet] = useState(EMPTY_STROKE_SET);
  return {
    strokes: useMemo(
      () => fitStrokeSet(strokeSet, padSize),
      [padSize, strokeSet],
    ),
    svgPath: useMemo(() => buildSignaturePath(strokeSet.strokes), [strokeSet]),
    setPadSize,
    addStroke: stroke =>
      setStrokeSet(previous => ({
        ...padSize,
        strokes: [...fitStrokeSet(previous, padSize), stroke],
      })),
    clearStrokes: () => setStrokeSet(EMPTY_STROKE_SET),
  };
}

function fitStrokeSet(
  { width, height, strokes }: StrokeSet,
  padSize: PadSize,
): Polyline[] {
  const isResized = width !== padSize.width || height !== padSize.height;
  const isInsidePad = strokes.flat().every(({ y }) => y <= padSize.height);
  // When only the keyboard changes the height, the ink stays where the signer put it.
  const keepsPosition = !isResized || (width === padSize.width && isInsidePad);
  return keepsPosition ? strokes : fitStrokes(strokes, padSize, 1);
}
