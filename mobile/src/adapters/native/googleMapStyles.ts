import type { MapStyleElement } from 'react-native-maps';
import { COLORS_BY_SCHEME, type ColorScheme } from '../../styles/theme';

const { background, divider, outline, secondaryText, selectedFill, surface } =
  COLORS_BY_SCHEME.dark;
const DARK_HIGHWAY_COLOR = '#46505A';
const DARK_WATER_COLOR = '#0E2636';

// Google's business pins would compete with the stands' pins.
const HIDDEN_BUSINESSES: MapStyleElement = {
  featureType: 'poi.business',
  stylers: [{ visibility: 'off' }],
};

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: [HIDDEN_BUSINESSES],
  dark: [
    { elementType: 'geometry', stylers: [{ color: surface }] },
    { elementType: 'labels.text.fill', stylers: [{ color: secondaryText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: background }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: outline }],
    },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: selectedFill }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: divider }] },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: DARK_HIGHWAY_COLOR }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: DARK_WATER_COLOR }] },
    HIDDEN_BUSINESSES,
  ],
};
