import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Stack, Text } from '@/components/ui';
import { isRestorativeType } from '@/models/activity';
import type { SessionOverview } from '@/models/session';
import type { LocalDate } from '@/models/time';
import { colors, FIXED_LAYOUT_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { formatDate, formatList } from '@/utils/format';
import { getWeekRange, listDates } from '@/utils/time';

function WeekDay({
  date,
  isToday,
  sessions,
}: {
  date: LocalDate;
  isToday: boolean;
  sessions: readonly SessionOverview[];
}): ReactElement {
  const hasTraining = sessions.some((session) => !isRestorativeType(session.activityType));
  const hasOnlyMobility = !hasTraining && sessions.length > 0;
  const activity = formatList(sessions.map((session) => session.name)) || 'no session';
  return (
    <Stack
      accessible
      aria-label={`${isToday ? 'Today' : formatDate(date, 'weekday')}, ${activity}`}
      role="img"
      align="center"
      gap="xs"
    >
      <Text
        variant="detailStrong"
        color={isToday ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <View
        style={[
          styles.circle,
          hasOnlyMobility && styles.mobility,
          (isToday || hasTraining) && styles.outlined,
          hasTraining && styles.trained,
        ]}
      >
        {sessions.length > 0 && (
          <Icon name={hasTraining ? 'check' : 'yoga'} color={hasTraining ? 'onAccent' : 'accent'} />
        )}
      </View>
    </Stack>
  );
}

export function WeekStrip({
  today,
  sessions,
}: {
  today: LocalDate;
  sessions: readonly SessionOverview[];
}): ReactElement {
  return (
    <Row justify="space-between" gap="none">
      {listDates(getWeekRange(today)).map((date) => (
        <WeekDay
          key={date}
          date={date}
          isToday={date === today}
          sessions={sessions.filter((session) => session.localDate === date)}
        />
      ))}
    </Row>
  );
}

const DIAMETER = spacing.xxl + spacing.xxs;

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.full,
    borderWidth: sizes.stroke,
    borderColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mobility: { backgroundColor: colors.raised },
  outlined: { borderColor: colors.accent },
  trained: { backgroundColor: colors.accent },
});
