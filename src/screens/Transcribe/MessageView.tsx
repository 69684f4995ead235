import type { ComponentProps, ReactNode } from 'react';

import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';

import { TranscribeHeader } from './TranscribeHeader';

export const MessageView = (
  props: ComponentProps<typeof StateMessage>,
): ReactNode => (
  <ScreenLayout header={<TranscribeHeader />}>
    <StateMessage {...props} />
  </ScreenLayout>
);
