import { FEEL_POINTS, LOAD_TERM, SORENESS_TERM } from '@/domain/readiness/score';
import {
  ACUTE_DAYS,
  ACWR_FRACTION_DIGITS,
  ACWR_RANGE,
  CHRONIC_DAYS,
  MIN_HISTORY_DAYS,
} from '@/domain/training/workload';
import { RATING_LABELS } from '@/models/checkIn';
import type { SyncOutcome } from '@/models/healthSync';
import type { ComponentKey, ReadinessDay } from '@/models/readiness';
import { formatNumber } from '@/utils/format';
import { roundNumber } from '@/utils/math';

import type { ContributorText } from './contributor';
import { describeHrv, describeRhr, describeSleep } from './signalText';

function describeLoadLevel(acwr: number): string {
  const shownAcwr = roundNumber(acwr, ACWR_FRACTION_DIGITS);
  if (shownAcwr > ACWR_RANGE.max) return 'Above usual';
  return shownAcwr < ACWR_RANGE.min ? 'Light week' : 'Steady';
}

function describeMissingRatio(historyDays: number): string {
  if (historyDays === 0) return `Needs ${MIN_HISTORY_DAYS} days of history`;
  return historyDays < MIN_HISTORY_DAYS
    ? `Calibrating · ${historyDays} of ${MIN_HISTORY_DAYS} days`
    : `No training in ${CHRONIC_DAYS} days`;
}

function describeLoad({ load }: ReadinessDay): ContributorText {
  const acuteFact = { label: `Last ${ACUTE_DAYS} days`, value: formatNumber(load.acute) };
  if (load.acwr === null) {
    return {
      summary: describeMissingRatio(load.historyDays),
      facts: [acuteFact],
      explanation: `Tonus compares your last ${ACUTE_DAYS} days with your usual week. That takes ${MIN_HISTORY_DAYS} days of logged or imported training, and counts as 0 until then.`,
    };
  }
  const ratio = formatNumber(load.acwr, ACWR_FRACTION_DIGITS);
  return {
    summary: `${describeLoadLevel(load.acwr)} · ratio ${ratio}`,
    facts: [
      acuteFact,
      { label: 'Usual week', value: formatNumber(load.chronic) },
      { label: 'Ratio', value: ratio },
    ],
    explanation: `A ratio up to ${formatNumber(LOAD_TERM.startAcwr, 1)} costs nothing. Above that your score drops, by ${LOAD_TERM.maxPenalty} points at ${formatNumber(LOAD_TERM.fullAcwr, 1)}. Today’s training counts from tomorrow.`,
  };
}

function describeCheckIn({ checkIn }: ReadinessDay): ContributorText {
  const explanation = `Feel and stress each move your score by up to ${Math.max(...FEEL_POINTS)} points. Soreness of ${SORENESS_TERM.minRating} or more costs ${-SORENESS_TERM.points}.`;
  if (!checkIn) return { summary: 'Not checked in yet', facts: [], explanation };
  const feel = RATING_LABELS.feel[checkIn.feel - 1] ?? '';
  return {
    summary: checkIn.isSick ? 'Sick' : `Feeling ${feel.toLowerCase()}`,
    facts: [
      { label: 'Feel', value: feel },
      { label: 'Soreness', value: RATING_LABELS.soreness[checkIn.soreness - 1] ?? '' },
      { label: 'Stress', value: RATING_LABELS.stress[checkIn.stress - 1] ?? '' },
    ],
    explanation,
  };
}

const DESCRIBERS: Record<ComponentKey, (day: ReadinessDay, sync: SyncOutcome) => ContributorText> =
  {
    hrv: describeHrv,
    rhr: describeRhr,
    sleep: describeSleep,
    load: describeLoad,
    modifiers: describeCheckIn,
  };

export function describeContributor(
  key: ComponentKey,
  day: ReadinessDay,
  sync: SyncOutcome,
): ContributorText {
  return DESCRIBERS[key](day, sync);
}
