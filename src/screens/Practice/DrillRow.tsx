import type { ReactNode } from 'react';
import Target from 'lucide-react-native/icons/target';

import { AppIcon } from '@/components/AppIcon';
import { Row } from '@/components/Row';

type DrillRowProps = { title: string; onPress: () => void };

export const DrillRow = ({ title, onPress }: DrillRowProps): ReactNode => (
  <Row
    strong
    showChevron
    title={title}
    titleColor="accentText"
    leading={<AppIcon icon={Target} color="accentText" />}
    onPress={onPress}
  />
);
