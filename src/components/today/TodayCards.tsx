import { useState, type ReactElement } from 'react';

import { BriefingCard } from '@/components/coach/BriefingCard';
import { ForecastCard } from '@/components/coach/ForecastCard';
import { ImportPrompt } from '@/components/common/ImportPrompt';
import { BackupReminder } from '@/components/data/BackupReminder';
import { Sheet } from '@/components/ui';
import { useHealthStatus } from '@/hooks/useHealthStatus';
import type { LocalDate } from '@/models/time';
import type { TodaySnapshot } from '@/models/today';

import { CheckInCard } from './CheckInCard';
import { CheckInForm } from './CheckInForm';
import { NoScoreCard } from './NoScoreCard';
import { PlanCard } from './PlanCard';
import { ReadinessCard } from './ReadinessCard';

export function TodayCards({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const { day, now, sessions } = snapshot;
  // The sheet closes when the date changes, so that one date's answers are not saved to another.
  const [checkInDate, setCheckInDate] = useState<LocalDate | null>(null);
  const openCheckIn = (): void => setCheckInDate(day.date);
  const closeCheckIn = (): void => setCheckInDate(null);

  // In manual mode the check-in is the main input of the score and the advice, so it moves up.
  const healthStatus = useHealthStatus();
  const isManualMode = healthStatus !== 'connected' && healthStatus !== 'failed';
  const checkInCard = <CheckInCard day={day} onEdit={openCheckIn} />;

  return (
    <>
      {day.readiness ? (
        <>
          <ReadinessCard day={day} readiness={day.readiness} now={now} onCheckIn={openCheckIn} />
          {isManualMode && checkInCard}
          <BriefingCard snapshot={snapshot} />
          <PlanCard snapshot={snapshot} />
          <ForecastCard snapshot={snapshot} />
          {!isManualMode && checkInCard}
        </>
      ) : (
        <NoScoreCard onCheckIn={openCheckIn} />
      )}
      {sessions.length === 0 && <ImportPrompt />}
      <BackupReminder />
      <Sheet
        title="How do you feel today?"
        isOpen={checkInDate === day.date}
        onClose={closeCheckIn}
      >
        <CheckInForm day={day} buttonVariant="primary" onSaved={closeCheckIn} />
      </Sheet>
    </>
  );
}
