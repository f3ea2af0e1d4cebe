import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalFile } from '../../services/files';
import { useServices } from '../../services/services';
import { LIMITS } from '../../state/api/generated/limits';
import { darkTheme, GUTTER, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { useAction } from '../feedback/useAction';
import { Row } from '../layout/Stacks';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { TextButtonProps } from '../ui/TextButton';
import { CameraGate } from './CameraGate';
import { CaptureControls } from './CaptureControls';
import { FullScreenModal } from './FullScreenModal';
import { useCameraController } from './useCameraController';
import { ZoomableImage } from './ZoomableImage';

const MAX_PAGE_COUNT = LIMITS.CombinePagesInput.fileRefs.maxItems;

const TEXTS = {
  photo: { title: 'Take a photo', purpose: 'take a photo', doneLabel: 'Use photo' },
  pages: { title: 'Scan a document', purpose: 'scan documents', doneLabel: 'Done' },
};

interface CameraCaptureProps {
  /** `photo` takes one picture, and `pages` one or several. */
  mode: keyof typeof TEXTS;
  /** Offered when the camera cannot be used. On iOS, stay mounted until its picker has closed. */
  alternative?: TextButtonProps;
  /** While `onDone` processes the pictures, they cannot be changed or discarded. */
  isBusy?: boolean;
  /** Receives the uncompressed pictures, in order. */
  onDone(pictures: LocalFile[]): void;
  onClose(): void;
}

/** The full-screen camera. It is open for as long as it is mounted. */
export function CameraCapture({
  mode,
  alternative,
  isBusy = false,
  onDone,
  onClose,
}: CameraCaptureProps): ReactElement {
  const { camera } = useServices();
  const controller = useCameraController();
  const [pages, setPages] = useState<LocalFile[]>([]);
  const [isReviewing, setIsReviewing] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { title, purpose, doneLabel } = TEXTS[mode];
  const reviewedPage = isReviewing ? pages.at(-1) : undefined;
  const isScan = mode === 'pages';

  const capture = useAction('Couldn’t take the picture', async () => {
    const page = await controller.viewProps.ref.current?.capturePhoto();
    if (page) {
      setPages([...pages, page]);
      setIsReviewing(true);
    }
  });

  function retakePage() {
    setPages(pages.slice(0, -1));
    setIsReviewing(false);
  }

  return (
    <FullScreenModal
      title={title}
      action={isReviewing ? undefined : controller.torchButton}
      onClose={isScan && pages.length > 0 ? () => setIsConfirmingClose(!isBusy) : onClose}
    >
      <CameraGate controller={controller} purpose={purpose} alternative={alternative}>
        <View style={styles.viewfinder}>
          <camera.View
            {...controller.viewProps}
            mode="photo"
            isActive={!isReviewing}
            style={StyleSheet.absoluteFill}
          />
          {reviewedPage && (
            <View style={styles.review}>
              <ZoomableImage uri={reviewedPage.uri} label="The picture you took" />
            </View>
          )}
          {isScan && (
            <View pointerEvents="none" style={styles.hint}>
              <Text variant="label" align="center">
                {isReviewing
                  ? `Page ${pages.length} · Check that it’s sharp`
                  : `Page ${pages.length + 1} · Fit the whole page in view`}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.controls}>
          {isReviewing || isBusy ? (
            <Row gap="sm">
              <Button
                label="Retake"
                variant="tinted"
                tone="neutral"
                isFlexible
                isDisabled={isBusy}
                onPress={retakePage}
              />
              {isScan && pages.length < MAX_PAGE_COUNT && (
                <Button
                  label="Add page"
                  variant="tinted"
                  isFlexible
                  isDisabled={isBusy}
                  onPress={() => setIsReviewing(false)}
                />
              )}
              <Button
                label={doneLabel}
                isFlexible
                isLoading={isBusy}
                onPress={() => onDone(pages)}
              />
            </Row>
          ) : (
            <CaptureControls
              pages={pages}
              canCapture={controller.status === 'ready' && !capture.isRunning}
              onCapture={capture.run}
              onReview={() => setIsReviewing(true)}
              onDone={() => onDone(pages)}
            />
          )}
        </View>
      </CameraGate>
      {isConfirmingClose && (
        <ConfirmDialog
          title="Discard this scan?"
          message={`The ${formatCount(pages.length, 'page')} you scanned won’t be saved.`}
          confirmLabel="Discard"
          cancelLabel="Keep scanning"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </FullScreenModal>
  );
}

const { colors } = darkTheme;

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  review: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  hint: {
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.backdrop,
  },
  controls: { justifyContent: 'center', minHeight: 114, padding: GUTTER },
});
