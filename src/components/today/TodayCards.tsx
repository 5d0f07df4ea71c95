import { useState, type ReactElement } from 'react';

import { BriefingCard } from '@/components/coach/BriefingCard';
import { ForecastCard } from '@/components/coach/ForecastCard';
import { ImportPrompt } from '@/components/common/ImportPrompt';
import { BackupReminder } from '@/components/data/BackupReminder';
import { Sheet } from '@/components/ui';
import type { TodaySnapshot } from '@/models/today';

import { CheckInCard } from './CheckInCard';
import { CheckInForm } from './CheckInForm';
import { NoScoreCard } from './NoScoreCard';
import { PlanCard } from './PlanCard';
import { ReadinessCard } from './ReadinessCard';

export function TodayCards({ snapshot }: { snapshot: TodaySnapshot }): ReactElement {
  const { day, now, sessions } = snapshot;
  const [isCheckInOpen, setIsCheckInOpen] = useState(false);
  const openCheckIn = (): void => setIsCheckInOpen(true);
  const closeCheckIn = (): void => setIsCheckInOpen(false);

  return (
    <>
      {day.readiness ? (
        <>
          <ReadinessCard day={day} readiness={day.readiness} now={now} onCheckIn={openCheckIn} />
          <BriefingCard snapshot={snapshot} />
          <PlanCard snapshot={snapshot} />
          <ForecastCard snapshot={snapshot} />
          <CheckInCard day={day} onEdit={openCheckIn} />
        </>
      ) : (
        <NoScoreCard onCheckIn={openCheckIn} />
      )}
      {sessions.length === 0 && <ImportPrompt />}
      <BackupReminder />
      <Sheet title="How do you feel today?" isOpen={isCheckInOpen} onClose={closeCheckIn}>
        <CheckInForm day={day} buttonVariant="primary" onSaved={closeCheckIn} />
      </Sheet>
    </>
  );
}
