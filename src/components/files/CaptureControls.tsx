import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { LocalFile } from '../../services/files';
import { createStyles, radii, spacing } from '../../theme';
import { Column, Row } from '../layout/Stacks';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CaptureControlsProps {
  pages: LocalFile[];
  canCapture: boolean;
  onCapture(): void;
  onReview(): void;
  onDone(): void;
}

/** The shutter, between the last page that was taken and the button that ends the scan. */
export function CaptureControls({
  pages,
  canCapture,
  onCapture,
  onReview,
  onDone,
}: CaptureControlsProps): ReactElement {
  const styles = useStyles();
  const lastPage = pages.at(-1);
  return (
    <Row gap="xl">
      <Column isFlexible align="flex-start">
        {lastPage && (
          <Touchable aria-label={`Review page ${pages.length}`} onPress={onReview}>
            <Image source={{ uri: lastPage.uri }} resizeMethod="resize" style={styles.page} />
            <View style={styles.pageCount}>
              <Text variant="badge" color="onPrimary">
                {pages.length}
              </Text>
            </View>
          </Touchable>
        )}
      </Column>
      <Touchable
        aria-label="Take picture"
        disabled={!canCapture}
        onPress={() => onCapture()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <Row isFlexible>{lastPage && <Button label="Done" isFlexible onPress={onDone} />}</Row>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  page: {
    width: 48,
    height: 60,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: spacing.sm,
  },
  pageCount: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.md,
    alignItems: 'center',
    minWidth: 24,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  shutter: { width: 58, height: 58, borderRadius: radii.pill, backgroundColor: colors.text },
}));
