import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, GUTTER, MIN_TARGET_SIZE, spacing, ThemeContext } from '../../theme';
import { Row } from '../layout/Stacks';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { FontScaleLimit, Text } from '../ui/Text';

export interface FullScreenFrameProps {
  title: string;
  action?: IconButtonProps;
  onClose(): void;
  children: ReactNode;
}

/** The frame of the camera and the image viewer. It is dark in both themes. */
export function FullScreenFrame({
  title,
  action,
  onClose,
  children,
}: FullScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <FontScaleLimit>
          <Row style={styles.header}>
            <IconButton icon="close" label="Close" background="headerButton" onPress={onClose} />
            <Text
              role="heading"
              variant="section"
              align="center"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
            <View style={styles.action}>
              {action && <IconButton background="headerButton" {...action} />}
            </View>
          </Row>
          {children}
        </FontScaleLimit>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  header: { paddingHorizontal: GUTTER, paddingVertical: spacing.md },
  title: { flex: 1 },
  action: { width: MIN_TARGET_SIZE },
});
