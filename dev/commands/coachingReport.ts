import { buildBriefing } from '@/domain/coaching/briefing';
import { buildForecast } from '@/domain/coaching/forecast';
import { simulateSession } from '@/domain/coaching/simulation';
import { sessionSchema } from '@/models/session';
import type { ServiceContext } from '@/services/context';
import { storedSettings } from '@/services/storedValues';
import { loadToday } from '@/services/today';
import { getMinuteOfDay } from '@/utils/time';
import { parseUserInput } from '@/utils/validation';

import type { Scenario } from './scenarioSchema';

const simulationLimitsSchema = sessionSchema.pick({ durationMin: true, rpe: true });

export async function reportCoaching(
  context: ServiceContext,
  simulation: Scenario['simulation'],
): Promise<object> {
  const settings = await storedSettings.load(context.storage);
  const snapshot = await loadToday(context);
  const { headline, sentences } = buildBriefing(snapshot, settings);
  const forecast = buildForecast(snapshot, settings);
  const report = {
    briefing: `${headline}. ${sentences.join(' ')}`,
    forecast:
      forecast?.hours.map(({ start, score }) => ({
        hour: Math.floor(getMinuteOfDay(start) / 60),
        score,
      })) ?? [],
    forecastMarker: forecast?.marker ?? null,
  };
  if (!simulation) return report;

  parseUserInput(simulationLimitsSchema, simulation);
  const { withSession, ifResting } = simulateSession(snapshot, settings, {
    ...simulation,
    splitDayId: null,
  });
  return { ...report, tomorrowScore: withSession.score, tomorrowScoreIfResting: ifResting.score };
}
