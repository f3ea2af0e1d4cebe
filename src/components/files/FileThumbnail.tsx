import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isImageType } from '../../state/files/fileTypes';
import { useLocalFile, type FileSource } from '../../state/files/useLocalFile';
import { radii, useTheme } from '../../theme';
import { Icon } from '../ui/Icon';

const MAX_ICON_SIZE = 36;

interface FileThumbnailProps {
  source: FileSource;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative preview of an image, or an icon for a PDF and for an image that is not at hand. */
export function FileThumbnail({ source, size = 44, style }: FileThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const isImage = isImageType(source.mimeType);
  const { uri } = useLocalFile(isImage ? source : undefined, 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const tone = isImage ? 'info' : 'error';
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] },
        style,
      ]}
    >
      {uri && uri !== undecodableUri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={isImage ? 'image-outline' : 'document-text-outline'}
          color={tone}
          size={Math.min(size / 2, MAX_ICON_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
  },
});
