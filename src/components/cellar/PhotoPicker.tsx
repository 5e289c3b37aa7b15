import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { acquirePhoto, type PhotoSource } from '../../device/acquirePhoto';
import { getDevice } from '../../device/deviceRegistry';
import type { CompressedPhoto } from '../../device/types';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

interface PhotoPickerProps {
  hasPhoto: boolean;
  /** Null also while the photo is not on this device. */
  photoUri: string | null;
  /** Receives null when the photo is removed. */
  onChange(photo: CompressedPhoto | null): Promise<void> | void;
  /** The wine's picture. */
  children: ReactNode;
}

/** Makes a wine's picture a button that adds, shows, replaces or removes the member's photo. */
export function PhotoPicker({ hasPhoto, photoUri, onChange, children }: PhotoPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previewHeight = useIsNarrowWindow() ? 160 : 280;
  const { mutate: changePhoto, isPending } = useMutation({
    // On iOS the sheet would cover the system's picker.
    onMutate: () => setIsSheetOpen(false),
    mutationFn: async (source: PhotoSource | null) => {
      if (source === null) {
        return onChange(null);
      }
      const photo = await acquirePhoto(source);
      if (photo) {
        await onChange(await getDevice().photos.compressPhoto(photo));
      }
    },
    onError: showErrorToast,
  });
  return (
    <>
      <Touchable
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        aria-busy={isPending}
        onPress={() => setIsSheetOpen(true)}
      >
        {children}
        <View style={styles.cameraBadge}>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.heading} />
          ) : (
            <Icon name="camera" size={16} />
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={hasPhoto ? 'Your photo' : 'Add a photo'}
          onClose={() => setIsSheetOpen(false)}
        >
          {photoUri !== null && (
            <Image
              aria-hidden
              source={{ uri: photoUri }}
              resizeMode="contain"
              style={[styles.preview, { height: previewHeight }]}
            />
          )}
          <AppText variant="small">
            Your photo becomes this wine’s picture. Only you see it.
          </AppText>
          <MenuGroup>
            <MenuRow
              icon="camera-outline"
              label="Take a photo"
              onPress={() => changePhoto('camera')}
            />
            <MenuRow
              icon="images-outline"
              label="Pick from photos"
              onPress={() => changePhoto('library')}
            />
            {hasPhoto && (
              <MenuRow
                icon="trash-outline"
                label="Remove photo"
                isDestructive
                onPress={() => changePhoto(null)}
              />
            )}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cameraBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.track,
  },
  preview: { borderRadius: radii.tile, backgroundColor: colors.pageDeep },
});
