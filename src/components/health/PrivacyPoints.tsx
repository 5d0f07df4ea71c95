import type { ReactElement } from 'react';

import { ListCard, ListRow } from '@/components/ui';

export function PrivacyPoints(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="cellphone-lock"
        title="Stays on this phone"
        subtitle="Every score is worked out and stored here."
      />
      <ListRow
        icon="account-off-outline"
        title="No account, no tracking"
        subtitle="No ads, no analytics, never online."
      />
      <ListRow
        icon="heart-pulse"
        title="Health data is read-only"
        subtitle="Tonus reads only what you allow."
      />
      <ListRow
        icon="export-variant"
        title="You decide what leaves"
        subtitle="Only the exports and backups that you share."
      />
    </ListCard>
  );
}
