import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { createThemedStyles, RADIUS, SIZE } from '../../../shared/theme';
import type { IconName } from '../../../shared/types/icons';
import { useFileUri, type FileSource } from '../hooks/useFileUri';

interface ThumbnailProps {
  /** An image, for example `{ storageKey }` or an outbox item's `file`. */
  source: FileSource | null;
  /** Shown while there is no picture. */
  icon?: IconName;
  size?: number;
}

export function Thumbnail({
  source,
  icon = 'image-outline',
  size = SIZE.control,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri } = useFileUri(source);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri && uri !== undecodableUri ? (
        <Image
          testID="thumbnail"
          source={{ uri }}
          // Android otherwise decodes the photo at its full size.
          resizeMethod="resize"
          onError={() => setUndecodableUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
