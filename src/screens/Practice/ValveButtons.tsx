import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Valve } from '@/components/Valve';
import { getValveBit } from '@/domain/scoring/valveHitTest';
import type { ValveLog } from '@/services/practice/valveLog';
import { useServices } from '@/store/ServicesContext';
import { SPACING } from '@/theme/theme';

import { createActivationProps } from './controls/activationProps';
import type { PracticeLayout } from './practiceLayout';

type ValveButtonsProps = { layout: PracticeLayout; valveLog: ValveLog };

/** The only component that a valve press renders again. */
export const ValveButtons = memo(
  ({ layout, valveLog }: ValveButtonsProps): ReactNode => {
    const { t } = useTranslation('practice');
    const { clock } = useServices();
    const valveMask = useSyncExternalStore(
      valveLog.subscribe,
      valveLog.getValveMask,
    );

    // A screen reader cannot hold a button, so activating a valve toggles it.
    const toggleValve = (valveNumber: number): void =>
      valveLog.recordTouch(
        clock.getMonotonicMs(),
        valveMask ^ getValveBit(valveNumber),
      );

    return layout.valveHitAreas.map(({ valveNumber, ...bounds }) => {
      const isPressed = (valveMask & getValveBit(valveNumber)) !== 0;
      return (
        <View
          key={valveNumber}
          testID={`valve-${valveNumber}`}
          {...createActivationProps(() => toggleValve(valveNumber))}
          role="button"
          aria-label={t('valve', { number: valveNumber })}
          aria-selected={isPressed}
          style={[
            styles.hitArea,
            bounds,
            { paddingBottom: layout.padding.bottom },
          ]}
        >
          <Valve
            valveNumber={valveNumber}
            isPressed={isPressed}
            size={layout.valveSize}
          />
        </View>
      );
    });
  },
);

const styles = StyleSheet.create({
  hitArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    // A released valve's cap stands above its base.
    paddingTop: SPACING.xs,
    pointerEvents: 'none',
  },
});
