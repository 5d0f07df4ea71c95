import type { IconName } from '@/components/ui';
import type { ActivityType } from '@/models/activity';
import type { Sport } from '@/models/sport';

const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  strength: 'dumbbell',
  functional: 'kettlebell',
  core: 'human-handsup',
  cardio: 'heart-pulse',
  hybrid: 'lightning-bolt',
  mobility: 'yoga',
  cooldown: 'snowflake',
};

const SPORT_ICONS: Partial<Record<Sport, IconName>> = {
  strength: 'weight-lifter',
  calisthenics: 'gymnastics',
  running: 'run',
  walking: 'walk',
  hiking: 'hiking',
  cycling: 'bike',
  swimming: 'swim',
  rowing: 'rowing',
  stairs: 'stairs-up',
  jump_rope: 'jump-rope',
  boxing: 'boxing-glove',
  martial_arts: 'karate',
  climbing: 'carabiner',
  soccer: 'soccer',
  basketball: 'basketball',
  tennis: 'tennis',
  mind_body: 'meditation',
  tai_chi: 'meditation',
  breathing: 'weather-windy',
};

export function getSessionIcon({
  activityType,
  sport,
}: {
  activityType: ActivityType;
  sport?: Sport | null;
}): IconName {
  return (sport && SPORT_ICONS[sport]) ?? ACTIVITY_ICONS[activityType];
}
