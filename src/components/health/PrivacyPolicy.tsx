import type { ReactElement } from 'react';

import { Card, Stack, Text } from '@/components/ui';

const SECTIONS = [
  {
    heading: 'What Tonus reads, and why',
    text: 'With your permission, Tonus reads your sleep, heart rate variability and resting heart rate to score your readiness. It reads workouts, with their heart rate and active energy, to work out training load. The first sync goes back about seven months, to learn your normal range and fill your trends.',
  },
  {
    heading: 'Where it’s kept',
    text: 'Those readings, your sessions and your check-ins stay in Tonus’s private storage until you delete them. Nobody else receives them, not even us. They’re left out of your phone’s cloud backup, so make a backup in Settings before you change phones.',
  },
  {
    heading: 'When it leaves your phone',
    text: 'Only when you share an export or a backup, and only to the place you pick. These files aren’t encrypted, and a backup includes your health readings, so keep them somewhere you trust.',
  },
  {
    heading: 'Changing your mind',
    text: 'Turn off access in your phone’s health settings at any time, and Tonus carries on with your check-ins and sessions. Deleting all data in Settings, or removing the app, erases everything Tonus holds and leaves your health app untouched.',
  },
] as const;

export function PrivacyPolicy(): ReactElement {
  return (
    <Card gap="xl">
      {SECTIONS.map(({ heading, text }) => (
        <Stack key={heading} gap="xs">
          <Text variant="rowTitle" role="heading">
            {heading}
          </Text>
          <Text>{text}</Text>
        </Stack>
      ))}
    </Card>
  );
}
