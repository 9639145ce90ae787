import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type SearchFieldOptions, useSearchField } from '../../hooks/explore/useSearchField';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { IconButton } from '../common/IconButton';
import { ContentOffsetContext } from '../common/ScreenFrame';
import { FilterChips, type FilterProps } from './FilterChips';
import { SearchField } from './SearchField';
import { SuggestionList } from './SuggestionList';

interface ExploreHeaderProps extends SearchFieldOptions, FilterProps {
  isEditing: boolean;
  showsList: boolean;
  onToggleView: () => void;
}

/** The controls above the map and the list. While the search is edited, it fills the screen. */
export function ExploreHeader({
  isEditing,
  showsList,
  onToggleView,
  filter,
  onFilterChange,
  ...searchOptions
}: ExploreHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const field = useSearchField(searchOptions);

  function clearSearch(): void {
    searchOptions.onSearchText('');
    if (isEditing) {
      field.changeText('');
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isEditing}
      keyboardVerticalOffset={use(ContentOffsetContext)}
      style={[
        isEditing || showsList ? styles.opaque : styles.floating,
        isEditing && layout.fill,
        { paddingTop: insets.top + SPACING.sm },
      ]}
    >
      <View style={styles.searchRow}>
        <SearchField field={field} isEditing={isEditing} onClear={clearSearch} />
        {!isEditing && (
          <IconButton
            isFloating
            icon={showsList ? 'map-outline' : 'format-list-bulleted'}
            label={showsList ? 'Show map' : 'Show list'}
            onPress={onToggleView}
          />
        )}
      </View>
      {isEditing ? (
        <SuggestionList field={field} bounds={searchOptions.bounds} />
      ) : (
        <FilterChips filter={filter} onFilterChange={onFilterChange} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  floating: { pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background },
  searchRow: { ...layout.row, marginHorizontal: SPACING.md },
}));
