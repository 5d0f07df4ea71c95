import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ArticleId } from '@/models/article';
import type { Muscle } from '@/models/muscle';
import type { SessionTemplate } from '@/models/session';
import type { TrendMetric } from '@/models/trend';

export type TabParamList = {
  Today: undefined;
  Muscles: undefined;
  History: undefined;
  Trends: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `sessionId` edits that session; `template` overrides the values filled in from the plan. */
  LogSession: { sessionId?: string; template?: SessionTemplate } | undefined;
  SessionSummary: { sessionId: string };
  SessionDetail: { sessionId: string };
  ExerciseDetail: { exerciseId: string };
  CustomExercises: undefined;
  MuscleDetail: { muscle: Muscle };
  Guidance: undefined;
  Simulator: undefined;
  TrendDetail: { metric: TrendMetric; dayCount?: number };
  Learn: undefined;
  Article: { articleId: ArticleId };
  Settings: undefined;
  SplitEditor: undefined;
  HealthData: undefined;
  Privacy: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
