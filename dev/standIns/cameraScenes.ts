export const SCENE_COLOR = '#3d3a36';

const GOODS = [
  ['Whole milk 3.5%, 1 L', '6'],
  ['Natural yoghurt, 500 g', '4'],
  ['Butter, 250 g', '3'],
  ['Cream 33%, 200 ml', '1'],
];
/** Alternating bar and space widths. They only look like a barcode. */
const BAR_WIDTHS =
  '211232411131212222132311221411231113222122112232212222421211121241233111';

export function drawDeliveryNote(): string {
  const rows = GOODS.map(
    ([name, palletCount], index) => `
      <g transform="translate(0 ${470 + index * 70})">
        <text x="150">${name}</text><text x="750" text-anchor="end">${palletCount}</text>
        <path d="M150 24H750" stroke="#bbb"/>
      </g>`,
  );
  return toDataUri(
    900,
    1200,
    `<g transform="rotate(-1.2 450 600)" font-size="28">
      <rect x="100" y="90" width="700" height="980" fill="#f3f0e8"/>
      <text x="150" y="200" font-size="50" font-weight="bold">Delivery note 88213</text>
      <text x="150" y="265">Frischelager Süd</text>
      <text x="150" y="305">Hafenstraße 41, 90451 Nürnberg</text>
      <text x="150" y="400" font-weight="bold">Goods</text>
      <text x="750" y="400" font-weight="bold" text-anchor="end">Pallets</text>
      ${rows.join('')}
      <path d="M470 930q30-110 45-20t40-25 40 5 110-15" fill="none" stroke="#27409a" stroke-width="4"/>
      <path d="M450 960H750" stroke="#555"/><text x="450" y="995" font-size="22">Received</text>
    </g>`,
  );
}

export function drawPalletLabel(): string {
  const dashes = Array.from(BAR_WIDTHS, width => Number(width) * 3.5).join(' ');
  return toDataUri(
    900,
    700,
    `<rect x="170" y="165" width="560" height="330" rx="10" fill="#f3f0e8"/>
    <text x="215" y="220" font-size="28" font-weight="bold">SSCC</text>
    <path d="M215 330H685" stroke="#111" stroke-width="170" stroke-dasharray="${dashes}"/>
    <text x="450" y="462" font-size="28" text-anchor="middle">Click to scan a label</text>`,
  );
}

function toDataUri(width: number, height: number, content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" fill="#222">
    <rect width="100%" height="100%" fill="${SCENE_COLOR}"/>${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
