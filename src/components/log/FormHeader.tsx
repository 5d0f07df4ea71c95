import { memo, type ReactElement } from 'react';

import { StackHeader } from '@/components/common/StackHeader';

import { RepeatButton } from './RepeatButton';
import type { SectionProps } from './formProps';

export const FormHeader = memo(function FormHeader({
  title,
  ...repeatProps
}: SectionProps<'activityType' | 'splitDayId'> & { title: string }): ReactElement {
  return (
    <StackHeader title={title} isModal>
      <RepeatButton {...repeatProps} />
    </StackHeader>
  );
});
