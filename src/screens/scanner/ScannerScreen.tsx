import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraGate } from '../../components/files/CameraGate';
import { FullScreenFrame } from '../../components/files/FullScreenFrame';
import { useCameraController } from '../../components/files/useCameraController';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { Column } from '../../components/layout/Stacks';
import { stockItemSet } from '../../state/workingSet/stockItems';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import { GUTTER } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { SavedMovement } from '../stock/hooks/useMovementForm';
import { BarcodeViewfinder } from './components/BarcodeViewfinder';
import { LastMovementCard } from './components/LastMovementCard';
import { MovementTypeTabs } from './components/MovementTypeTabs';
import { ScanSheets } from './components/ScanSheets';
import { useScanFlow } from './hooks/useScanFlow';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactElement {
  const state = useRecordSetState(stockItemSet);
  const controller = useCameraController();
  const { step, setStep, submitCode } = useScanFlow();
  const [movements, setMovements] = useState<SavedMovement[]>([]);
  const lastMovement = movements.at(-1);

  // Without the items, every code would be reported as unknown.
  if (!state.isLoaded) {
    return <MissingRecordScreen title="Scan item" state={state} />;
  }
  return (
    <>
      <FullScreenFrame
        title="Scan item"
        action={controller.torchButton}
        onClose={navigation.goBack}
      >
        <CameraGate
          controller={controller}
          purpose="scan barcodes"
          alternative={{
            label: 'Search stock instead',
            onPress: () => navigation.popTo('Tabs', { screen: 'Stock' }),
          }}
        >
          <BarcodeViewfinder
            controller={controller}
            hint={lastMovement ? 'Ready for the next code' : 'Point at a barcode or QR code'}
            isPaused={step !== undefined}
            onRead={submitCode}
          />
          <Column style={styles.controls}>
            {lastMovement && (
              <LastMovementCard movement={lastMovement} savedCount={movements.length} />
            )}
            <MovementTypeTabs />
          </Column>
        </CameraGate>
      </FullScreenFrame>
      {step && (
        <ScanSheets
          step={step}
          setStep={setStep}
          onSaved={movement => setMovements([...movements, movement])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: GUTTER },
});
