import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { FieldFrame } from '../../../shared/components/FieldFrame';
import { IconButton } from '../../../shared/components/IconButton';
import { Touchable } from '../../../shared/components/Touchable';
import type { TemporaryFile } from '../../../shared/services/files';
import { useServices } from '../../../shared/services/ServicesContext';
import { SIZE, SPACING } from '../../../shared/theme';
import { Thumbnail } from '../../files/components/Thumbnail';
import { useFileInput } from '../../files/hooks/useFileInput';
import type { FileSource } from '../../files/hooks/useFileUri';
import { PhotoModal } from './PhotoModal';

interface PhotoFieldProps {
  label: string;
  /** A new photo, an outbox item's `file`, or `{ storageKey }` of an uploaded one. */
  value: FileSource | null;
  /** Null removes the photo. To save a new one, pass it to `files.storeFile`. */
  onChange: (photo: TemporaryFile | null) => void;
}

/** A form field for one photo, from the camera or the gallery. */
export function PhotoField({
  label,
  value,
  onChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { filePickers } = useServices();
  const galleryInput = useFileInput(onChange);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const cameraLabel = value ? t('camera.retakePhoto') : t('camera.addPhoto');

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function acceptPhoto(photo: TemporaryFile): void {
    setIsCameraOpen(false);
    onChange(photo);
  }

  return (
    <>
      <FieldFrame label={label} errorText={galleryInput.errorText}>
        <View style={[styles.row, styles.content]}>
          <Touchable
            label={cameraLabel}
            onPress={openCamera}
            style={styles.row}
          >
            <Thumbnail
              source={value}
              icon={value ? 'image-outline' : 'camera-outline'}
              size={SIZE.touchTarget}
            />
            <AppText variant="heading" color="accent" style={styles.label}>
              {cameraLabel}
            </AppText>
          </Touchable>
          <IconButton
            icon="image-outline"
            label={t('camera.gallery')}
            onPress={() => galleryInput.acquireFile(filePickers.pickImage)}
          />
          {value && (
            <IconButton
              icon="delete-outline"
              label={t('camera.removePhoto')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      </FieldFrame>
      {isCameraOpen && (
        <PhotoModal
          title={label}
          onPhoto={acceptPhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { padding: SPACING.sm },
  label: { flex: 1, paddingLeft: SPACING.xs },
});
