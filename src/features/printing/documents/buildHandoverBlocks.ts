import {
  getDeviation,
  getReadingKind,
  getTimeOnSiteMin,
  parseSignaturePath,
  type PrintBlock,
  type Route,
  type Signature,
  type Stop,
  type TempReading,
  type Unit,
} from '@kilopost/domain';
import { joinParts } from '../../../shared/utils/joinParts';
import {
  buildHeader,
  buildList,
  buildPair,
  buildSection,
  formatPaperTime,
  type PaperContext,
} from './paperContext';

const MAX_LIST_LENGTH = 100;
/** A QR code can hold thousands of characters. */
const MAX_SCAN_VALUE_LENGTH = 96;

interface HandoverSubject {
  route: Route;
  stop: Stop;
  /** Each with its last reading up to the departure. */
  units: { unit: Unit; reading: TempReading | undefined }[];
}

export function buildHandoverBlocks(
  context: PaperContext,
  { route, stop, units }: HandoverSubject,
): PrintBlock[] {
  const { t } = context;
  return [
    ...buildHeader(context, t('paper.handover.title')),
    ...buildSection([
      ...buildPair(t('paper.handover.route'), route.name),
      ...buildPair(t('paper.handover.stop'), stop.name),
      ...buildPair(t('paper.handover.address'), stop.address),
      ...buildPair(t('paper.handover.reference'), stop.reference),
    ]),
    ...buildSection([
      ...buildPair(t('paper.vehicle'), context.plate),
      ...units.flatMap(({ unit }) =>
        buildPair(t(`units.kinds.${unit.kind}`), unit.number),
      ),
      ...buildPair(t('paper.driver'), context.driverName),
      ...buildProgress(context, stop),
    ]),
    ...buildSection(
      buildList(context, stop.tasks, MAX_LIST_LENGTH, ({ text, doneAt }) => ({
        kind: 'checkbox',
        text,
        isChecked: doneAt !== null,
      })),
    ),
    ...buildSection(buildScans(context, stop)),
    ...buildSection(
      units.flatMap(({ unit, reading }) =>
        reading ? buildTemperature(context, unit, reading) : [],
      ),
    ),
    ...buildSection(
      stop.signatures.length > 0
        ? stop.signatures
            .slice(-1)
            .flatMap(signature => buildSignature(context, signature))
        : [
            { kind: 'paragraph', text: t('paper.handover.unsigned') },
            { kind: 'drawing', polylines: [] },
          ],
    ),
    ...buildSection([
      ...buildPair(t('paper.issued'), formatPaperTime(context, context.now)),
      ...buildPair(t('paper.timeZone'), context.formatter.timeZone),
    ]),
  ];
}

function buildProgress(context: PaperContext, stop: Stop): PrintBlock[] {
  const { t, formatter, now } = context;
  const { arrivedAt, doneAt, skippedAt, skipReason } = stop;
  const onSiteMin = getTimeOnSiteMin(stop, now);
  return [
    ...buildPair(
      t('paper.handover.arrived'),
      arrivedAt && formatPaperTime(context, arrivedAt),
    ),
    ...buildPair(
      t('paper.handover.departed'),
      doneAt && formatPaperTime(context, doneAt),
    ),
    ...buildPair(
      t('paper.handover.skipped'),
      skippedAt && formatPaperTime(context, skippedAt),
    ),
    ...buildPair(
      t('advice.onSite.label'),
      onSiteMin === null ? null : formatter.formatDuration(onSiteMin),
    ),
    ...buildPair(t('paper.handover.reason'), skipReason),
  ];
}

/** A label that was scanned twice counts once. */
function buildScans(context: PaperContext, { scans }: Stop): PrintBlock[] {
  const values = Array.from(new Set(scans.map(({ value }) => value)));
  if (values.length === 0) {
    return [];
  }
  return [
    ...buildPair(
      context.t('paper.handover.scans'),
      context.formatter.formatNumber(values.length),
    ),
    ...buildList(context, values, MAX_LIST_LENGTH, value => ({
      kind: 'paragraph',
      text:
        value.length > MAX_SCAN_VALUE_LENGTH
          ? `${value.slice(0, MAX_SCAN_VALUE_LENGTH)}…`
          : value,
    })),
  ];
}

function buildTemperature(
  context: PaperContext,
  unit: Unit,
  reading: TempReading,
): PrintBlock[] {
  const { t, temperatureTexts } = context;
  const kind = getReadingKind(reading);
  const deviation = getDeviation(reading.celsius, unit);
  const value =
    kind === 'faulty'
      ? t('temperatures.sensorFault')
      : joinParts(
          [
            temperatureTexts.formatCelsius(reading.celsius),
            kind === 'manual' && t('temperatures.kinds.manual'),
            deviation && t(`advice.temperature.deviations.${deviation}`),
          ],
          ', ',
        );
  return [
    ...buildPair(
      t('paper.handover.temperature', { number: unit.number }),
      value,
    ),
    ...buildPair(
      t('paper.handover.measured'),
      formatPaperTime(context, reading.at),
    ),
  ];
}

function buildSignature(
  context: PaperContext,
  { remarks, signerName, signedAt, svgPath }: Signature,
): PrintBlock[] {
  const { t } = context;
  // Whole coordinates are finer than the printer's dots, and halve the size of a stored job.
  const polylines = parseSignaturePath(svgPath).map(points =>
    points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })),
  );
  return [
    ...buildPair(t('paper.handover.remarks'), remarks),
    ...buildPair(t('paper.handover.signer'), signerName),
    ...buildPair(
      t('paper.handover.signed'),
      formatPaperTime(context, signedAt),
    ),
    { kind: 'drawing', polylines },
  ];
}
