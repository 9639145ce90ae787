import { useNavigation } from '@react-navigation/native';
import { type Bounds, CATEGORY_LABELS, type StandSummary } from '@wayside/core';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useDistanceText } from '../../hooks/useDistanceText';
import type { SearchFieldState } from '../../hooks/explore/useSearchField';
import { useSuggestions } from '../../hooks/explore/useSuggestions';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

const HINT_TEXT = 'Search for a town, a postal code, a stand’s name or goods such as sweet corn.';
const CACHE_HINT_TEXT =
  'Finding a town needs a connection. You can search the stands on this phone.';

function SuggestionGroup({
  heading,
  children,
}: {
  heading: string;
  children: ReactNode[];
}): ReactNode {
  return (
    children.length > 0 && (
      <View testID={`${heading.toLowerCase()}-suggestions`}>
        <AppText variant="button" color="secondaryText" role="heading">
          {heading}
        </AppText>
        {children}
      </View>
    )
  );
}

function StandSuggestion({ stand }: { stand: StandSummary }): ReactNode {
  const navigation = useNavigation();
  const distanceText = useDistanceText(stand);

  function handlePress(): void {
    Keyboard.dismiss();
    navigation.navigate('StandDetail', { standId: stand.id });
  }

  return (
    <ListRow
      icon="storefront-outline"
      label={stand.name}
      description={stand.categories.map((category) => CATEGORY_LABELS[category]).join(' · ')}
      accessory={<AppText variant="secondary">{distanceText}</AppText>}
      onPress={handlePress}
    />
  );
}

interface SuggestionListProps {
  field: SearchFieldState;
  bounds: Bounds;
}

export function SuggestionList({ field, bounds }: SuggestionListProps): ReactNode {
  const text = field.text.trim();
  const { suggestions, isFromCache } = useSuggestions(text, bounds);
  useBackButton(field.stopEditing);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {isFromCache && <Notice icon="cloud-off-outline" text={CACHE_HINT_TEXT} />}
      {!isFromCache && text === '' && <Notice icon="lightbulb-outline" text={HINT_TEXT} />}
      {text !== '' && (
        <ListRow
          icon="magnify"
          label={`Find “${text}” in this area`}
          accessory={null}
          onPress={() => field.searchText(text)}
        />
      )}
      {suggestions && (
        <>
          <SuggestionGroup heading="Goods">
            {suggestions.goodsNames.map((name) => (
              <ListRow
                key={name}
                icon="basket-outline"
                label={name}
                accessory={null}
                onPress={() => field.searchText(name)}
              />
            ))}
          </SuggestionGroup>
          <SuggestionGroup heading="Stands">
            {suggestions.stands.map((stand) => (
              <StandSuggestion key={stand.id} stand={stand} />
            ))}
          </SuggestionGroup>
          <SuggestionGroup heading="Places">
            {suggestions.places.map((place) => (
              <ListRow
                key={[place.label, place.lat, place.lng].join()}
                icon="map-marker-outline"
                label={place.label}
                accessory={null}
                onPress={() => field.selectPlace(place)}
              />
            ))}
          </SuggestionGroup>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.screenContent, gap: 12, paddingTop: 12 },
});
