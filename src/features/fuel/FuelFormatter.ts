import {
  calculateFuelCost,
  getDistanceMetres,
  PRICE_RANGE,
  type FuelDirective,
  type FuelDirectiveItem,
  type FuelRecord,
  type Money,
  type Position,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../shared/utils/joinParts';

/** Shorter distances are shown with a decimal. */
const MIN_WHOLE_DISTANCE_KM = 10;

/** Formats fuel figures. Decimal text becomes a number here for display only. */
export class FuelFormatter {
  constructor(
    private readonly t: TFunction,
    private readonly formatter: Formatter,
    private readonly getNow: () => string,
  ) {}

  /** "412.5 L" */
  formatLitres(litres: string): string {
    return this.t('fuel.litres', { litres: Number(litres) });
  }

  /** "412,318 km" */
  formatKilometres(kilometres: number): string {
    return this.t('fuel.kilometres', { kilometres });
  }

  /** "28.4 L/100 km" */
  formatConsumption(litresPer100Km: number): string {
    const litres = this.formatter.formatNumber(litresPer100Km, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
    return this.t('fuel.consumption', { litres });
  }

  /** "660.00" */
  formatAmount(amount: string): string {
    return this.formatter.formatNumber(Number(amount), {
      minimumFractionDigits: 2,
    });
  }

  /** "€660.00" */
  formatMoney({ amount, currency }: Money): string {
    return this.formatter.formatNumber(Number(amount), {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: PRICE_RANGE.scale,
    });
  }

  formatCost(
    refuel: Pick<FuelRecord, 'litres' | 'pricePerLitre' | 'currency'>,
  ): string {
    return this.formatMoney({
      amount: calculateFuelCost(refuel),
      currency: refuel.currency,
    });
  }

  /** "1200.5": without grouping, so that the parsers read it back. */
  formatFieldValue(decimal: string): string {
    return this.formatter.formatNumber(Number(decimal), {
      useGrouping: false,
      maximumFractionDigits: PRICE_RANGE.scale,
    });
  }

  /** "4 Jan" */
  formatDayOfMonth(time: string): string {
    return this.formatter.toMoment(time).format(this.t('fuel.patterns.date'));
  }

  /** "January 2027" */
  formatMonth(time: string): string {
    return this.formatter.toMoment(time).format(this.t('fuel.patterns.month'));
  }

  /** "4 Jan", or "4 Jan 2026" in another year. It takes an ISO time or YYYY-MM-DD. */
  formatDate(time: string): string {
    const date = this.formatter.toMoment(time);
    const isCurrentYear =
      date.year() === this.formatter.toMoment(this.getNow()).year();
    return date.format(
      this.t(
        isCurrentYear ? 'fuel.patterns.date' : 'fuel.patterns.dateWithYear',
      ),
    );
  }

  /** "4 Jan – 17 Jan" */
  formatValidity({ validFrom, validTo }: FuelDirective): string {
    return joinParts(
      [
        this.formatDate(validFrom),
        validTo !== validFrom && this.formatDate(validTo),
      ],
      ' – ',
    );
  }

  /** "12 km · up to 300 L" */
  formatStationFacts(
    station: FuelDirectiveItem,
    position: Position | null,
  ): string {
    const { rule, maxLitres } = station;
    const limit =
      maxLitres === null
        ? this.t('fuel.directive.noLimit')
        : this.t('fuel.directive.limit', { litres: maxLitres });
    return joinParts([
      position && this.formatDistance(position, station),
      rule === 'allowed' && limit,
    ]);
  }

  /** "Allowed · 12 km · up to 300 L" */
  formatStationRule(
    station: FuelDirectiveItem,
    position: Position | null,
  ): string {
    return joinParts([
      this.t(`fuel.directive.${station.rule}`),
      this.formatStationFacts(station, position),
    ]);
  }

  private formatDistance(from: Position, to: Position): string {
    const kilometres = getDistanceMetres(from, to) / 1_000;
    return this.formatKilometres(
      Number(kilometres.toFixed(kilometres < MIN_WHOLE_DISTANCE_KM ? 1 : 0)),
    );
  }
}
