import { MAX_SEARCH_LENGTH } from '@wayside/core';
import type { ReactNode } from 'react';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { SearchFieldState } from '../../hooks/explore/useSearchField';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  field: SearchFieldState;
  isEditing: boolean;
  onClear: () => void;
}

/** Highlighted when there is no position, because searching is then the way to find stands. */
export function SearchField({ field, isEditing, onClear }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const lacksPosition = useStore(
    useServices().deviceStore,
    ({ position }) => position !== null && position.status !== 'granted',
  );
  return (
    <View
      style={[styles.field, (isEditing || lacksPosition) && styles.highlightedField]}
      testID="search-bar"
    >
      {isEditing ? (
        <IconButton icon="arrow-left" label="Close search" onPress={field.stopEditing} />
      ) : (
        <View style={styles.icon}>
          <Icon name="magnify" color={lacksPosition ? 'accent' : 'secondaryText'} />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder={lacksPosition ? 'Enter a town or postal code' : 'Town, stand or goods'}
        value={field.text}
        onFocus={() => field.changeText(field.text)}
        onChangeText={field.changeText}
        onSubmitEditing={field.submitText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        style={styles.input}
        testID="search-input"
      />
      {field.isSubmitting && <ActivityIndicator color={colors.accent} aria-label="Searching" />}
      {field.text !== '' && (
        <IconButton icon="close" label="Clear search" color="secondaryText" onPress={onClear} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  highlightedField: { borderColor: colors.accent, boxShadow: `0 0 0 2px ${colors.primary}` },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
