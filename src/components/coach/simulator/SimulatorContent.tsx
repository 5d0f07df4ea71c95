import type { ReactElement } from 'react';

import { decideToday } from '@/domain/coaching/decision';
import { simulateSession } from '@/domain/coaching/simulation';
import { describeConflict } from '@/domain/coaching/simulatorInput';
import { useSleepSchedule } from '@/hooks/useSleepSchedule';
import type { SimulatedSession } from '@/models/coaching';
import type { TodaySnapshot } from '@/models/today';

import { MuscleOutlookCard } from './MuscleOutlookCard';
import { NextDayCard } from './NextDayCard';
import { SimulatorInputs } from './SimulatorInputs';
import { TomorrowCard } from './TomorrowCard';

interface SimulatorContentProps {
  snapshot: TodaySnapshot;
  input: SimulatedSession;
  onChange: (input: SimulatedSession) => void;
}

/** The inputs precede the muscle list, whose height varies, so that they stay under the thumb. */
export function SimulatorContent({
  snapshot,
  input,
  onChange,
}: SimulatorContentProps): ReactElement {
  const schedule = useSleepSchedule();
  const simulation = simulateSession(snapshot, schedule, input);
  const conflict = describeConflict(snapshot, decideToday(snapshot, schedule), input);
  return (
    <>
      <TomorrowCard simulation={simulation} hasScore={snapshot.day.readiness !== null} />
      <SimulatorInputs snapshot={snapshot} input={input} conflict={conflict} onChange={onChange} />
      <MuscleOutlookCard
        simulation={simulation}
        activityType={input.activityType}
        now={snapshot.now}
      />
      {simulation.nextDay && <NextDayCard outlook={simulation.nextDay} now={snapshot.now} />}
    </>
  );
}
