import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ImageSource } from '../../adapters';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';

const ICON_SIZE = 28;

const SOURCE_OPTIONS: { source: ImageSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose from library', icon: 'image-outline' },
];

const DENIAL_TEXTS: Record<ImageSource, string> = {
  camera:
    'Wayside isn’t allowed to use your camera. Allow it in Settings, or choose a photo from your library.',
  library: 'Wayside isn’t allowed to open your photos. Allow it in Settings, or take a new photo.',
};

/** The dashed box that offers the camera and the library, with the reason for a failed attempt. */
export function PhotoSourcePicker({ picker }: { picker: PhotoPicker }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { openAppSettings } = useExternalLinks();
  const { state, pickImage } = picker;
  const activeSource = state.status === 'picking' ? state.source : null;
  return (
    <View style={layout.column}>
      {state.status === 'failed' && <Notice tone="danger" text={state.message} />}
      {state.status === 'denied' && (
        <>
          <Notice tone="warning" text={DENIAL_TEXTS[state.source]} />
          <Button variant="outlined" label="Open Settings" onPress={() => openAppSettings()} />
        </>
      )}
      <View style={styles.box}>
        {SOURCE_OPTIONS.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            aria-label={label}
            aria-busy={source === activeSource}
            disabled={activeSource !== null}
            onPress={() => pickImage(source)}
            style={styles.option}
            testID={`photo-${source}-button`}
          >
            {source === activeSource ? (
              <ActivityIndicator color={colors.accent} style={styles.spinner} />
            ) : (
              <Icon name={icon} size={ICON_SIZE} color="accent" />
            )}
            <AppText variant="secondary" color="accent" isCentered>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  spinner: { height: ICON_SIZE },
}));
