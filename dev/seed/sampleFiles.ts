import { PDF_MIME, type Polyline } from '@kilopost/domain';

export interface SampleFile {
  fileName: string;
  mime: string;
  content: string;
}

export const LOADING_PLAN: SampleFile = {
  fileName: 'Loading plan.csv',
  mime: 'text/csv',
  content:
    'Rows,Goods,Pallets\n1-4,Whole milk,12\n5-8,Yoghurt,12\n9-11,Butter,9\n',
};

/** One stroke within 270 by 80 points. */
export const SAMPLE_STROKE: Polyline = [
  [0, 72],
  [26, 2],
  [44, 0],
  [24, 80],
  [66, 8],
  [64, 74],
  [90, 38],
  [108, 66],
  [126, 30],
  [132, 0],
  [122, 78],
  [156, 40],
  [170, 70],
  [190, 42],
  [220, 48],
  [270, 32],
].map(([x = 0, y = 0]) => ({ x, y }));

/** Builds an A4 page with a heading. The text must be ASCII without parentheses or backslashes. */
export function buildSamplePdf(title: string, lines: string[]): SampleFile {
  const text = [
    `BT /F1 24 Tf 60 760 Td 30 TL (${title}) Tj /F1 14 Tf T*`,
    ...lines.map(line => `(${line}) '`),
    'ET',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let offsetTable = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    offsetTable += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return {
    fileName: `${title}.pdf`,
    mime: PDF_MIME,
    content: body + offsetTable + trailer,
  };
}

export function buildConsignmentNote(number: number): SampleFile {
  return buildSamplePdf(`CMR ${number}`, [
    'International consignment note',
    'Carrier: Nordtrans s.r.o., Praha',
    'Goods: dairy products on EUR pallets',
    'Keep between +2 and +6 C',
  ]);
}
