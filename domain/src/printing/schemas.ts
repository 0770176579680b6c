import { z } from 'zod';

/** The printable area of each paper width, in font A characters and in dots at 203 dpi. */
export const PAPER_SIZES = {
  '58': { columnCount: 32, dotCount: 384 },
  '80': { columnCount: 48, dotCount: 576 },
} as const;

export const printFormatSchema = z.object({
  /** Millimetres. */
  paperWidth: z.enum(['58', '80']),
  /** Whether the printer has code page 852 (Central European) besides code page 437. */
  hasLatin2: z.boolean(),
});
export type PrintFormat = z.infer<typeof printFormatSchema>;

/** A format that every ESC/POS printer can print. */
export const DEFAULT_PRINT_FORMAT: PrintFormat = {
  paperWidth: '58',
  hasLatin2: false,
};

const printPolylinesSchema = z.array(
  z.array(z.object({ x: z.number(), y: z.number() })),
);
export type PrintPolylines = z.infer<typeof printPolylinesSchema>;

/** A part of a document, independent of the paper and the printer. */
export const printBlockSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['title', 'centered', 'heading', 'paragraph']),
    text: z.string(),
  }),
  z.object({ kind: z.literal('pair'), label: z.string(), value: z.string() }),
  z.object({
    kind: z.literal('checkbox'),
    text: z.string(),
    isChecked: z.boolean(),
  }),
  z.object({ kind: z.literal('rule') }),
  /** Without polylines it leaves room to sign with a pen. */
  z.object({ kind: z.literal('drawing'), polylines: printPolylinesSchema }),
]);
export type PrintBlock = z.infer<typeof printBlockSchema>;
