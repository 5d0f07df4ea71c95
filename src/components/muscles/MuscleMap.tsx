import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ImportPrompt } from '@/components/common/ImportPrompt';
import { TabHeader } from '@/components/common/TabHeader';
import { Banner, SegmentedControl } from '@/components/ui';
import { calculateMuscleBalance } from '@/domain/muscles/balance';
import { calculateMuscleStates } from '@/domain/muscles/muscleStates';
import type { Muscle } from '@/models/muscle';
import type { MuscleOverview } from '@/services/muscles';
import { HOUR_MS } from '@/utils/time';

import { BalanceSection } from './BalanceSection';
import { BodyLegend } from './BodyLegend';
import { MuscleCallout } from './MuscleCallout';
import { NoTrainingBanner } from './NoTrainingBanner';
import { PreviewControl } from './PreviewControl';
import { RecoveryList } from './RecoveryList';
import { BodyViewer } from './body/BodyViewer';
import { BodyRotation, MUSCLE_VIEWS, VIEW_YAWS } from './body/bodyRotation';
import { summarizeBalance, summarizeRecovery } from './bodySummary';

const MODE_OPTIONS = [
  { value: 'recovery', label: 'Recovery' },
  { value: 'balance', label: 'Balance' },
] as const;

interface MuscleMapProps {
  overview: MuscleOverview;
  scrollToBody: () => void;
}

/** The Muscles tab once loaded. Both modes share one body, so a switch keeps its GL context. */
export function MuscleMap({ overview, scrollToBody }: MuscleMapProps): ReactElement {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const [rotation] = useState(() => new BodyRotation(isMotionReduced));
  const [mode, setMode] = useState<(typeof MODE_OPTIONS)[number]['value']>('recovery');
  const [chosenPreviewHours, setChosenPreviewHours] = useState(0);
  const [selectedMuscle, setSelectedMuscle] = useState<Muscle | null>(null);
  const [bodyError, setBodyError] = useState<string | null>(null);

  const balance = calculateMuscleBalance(overview.muscles);
  const hasTraining = balance.shares.length > 0;
  // Without training the time control is hidden, so a preview could not be cancelled.
  const previewHours = hasTraining ? chosenPreviewHours : 0;
  const states = useMemo(
    () => calculateMuscleStates(overview.sessions, overview.now + previewHours * HOUR_MS),
    [overview, previewHours],
  );
  const summary =
    mode === 'recovery'
      ? summarizeRecovery(overview, states, previewHours)
      : summarizeBalance(overview, balance);
  const calloutMuscle = selectedMuscle ?? summary.defaultMuscle;

  function chooseMuscle(muscle: Muscle): void {
    if (bodyError !== null) {
      navigation.navigate('MuscleDetail', { muscle });
      return;
    }
    setSelectedMuscle(muscle);
    rotation.rotateTo(VIEW_YAWS[MUSCLE_VIEWS[muscle]]);
    scrollToBody();
  }

  const listProps = { overview, selectedMuscle, onChoose: chooseMuscle };
  return (
    <>
      <TabHeader title="Muscles" caption={summary.caption} />
      <SegmentedControl
        accessibilityLabel="View"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {!hasTraining && <NoTrainingBanner />}
      {bodyError === null ? (
        <BodyViewer
          accessibilityLabel={`3D body, ${summary.caption}. Each muscle is listed below.`}
          coloring={summary.coloring}
          selectedMuscle={selectedMuscle}
          rotation={rotation}
          legend={<BodyLegend colorNames={summary.legend} />}
          callout={
            calloutMuscle && (
              <MuscleCallout
                muscle={calloutMuscle}
                isSelected={selectedMuscle !== null}
                {...summary.getFacts(calloutMuscle)}
              />
            )
          }
          onSelect={setSelectedMuscle}
          onError={setBodyError}
        />
      ) : (
        <Banner
          icon="cube-off-outline"
          title="The 3D body isn’t available"
          message={`${bodyError} The list below still works.`}
          action={{ label: 'Try again', onPress: () => setBodyError(null) }}
        />
      )}
      {!hasTraining && <ImportPrompt />}
      {mode === 'recovery' && hasTraining && (
        <PreviewControl
          now={overview.now}
          previewHours={previewHours}
          onChange={setChosenPreviewHours}
        />
      )}
      {mode === 'recovery' && <RecoveryList {...listProps} states={states} />}
      {mode === 'balance' && hasTraining && <BalanceSection {...listProps} balance={balance} />}
    </>
  );
}
