import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { version } from '../../package.json';
import { POLICY_PAGES } from '../components/account/policyPages';
import { RowGroup } from '../components/common/RowGroup';
import { BrandHeader } from '../components/account/BrandHeader';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { ListRow, type ListRowProps } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { useAdapters } from '../context/ServicesContext';
import { useExternalLinks } from '../hooks/useExternalLinks';
import { layout } from '../styles/layout';

// docs/data.md lists the credits that the data licences require.
const DATA_CREDITS = [
  {
    label: 'GeoNames',
    description: 'Place names and postal codes',
    url: 'https://www.geonames.org/',
  },
  {
    label: 'CC BY 4.0',
    description: 'License of the GeoNames data',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    label: '© OpenStreetMap contributors',
    description: 'Land outlines',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    label: 'ODbL',
    description: 'License of the OpenStreetMap data',
    url: 'https://opendatacommons.org/licenses/odbl/1.0/',
  },
];

function LinkRow({ url, ...rowProps }: ListRowProps & { url: string }): ReactNode {
  const { openUrl } = useExternalLinks();
  return (
    <ListRow
      {...rowProps}
      role="link"
      accessory={<Icon name="open-in-new" size={18} color="secondaryText" />}
      onPress={() => openUrl(url)}
    />
  );
}

export function AboutScreen(): ReactNode {
  const { apiBaseUrl } = useAdapters();
  return (
    <Screen title="About">
      <ScrollView contentContainerStyle={layout.screenContent}>
        <BrandHeader
          heading="Wayside"
          message="A community map of roadside farm stands. No ads and no tracking."
        />
        <RowGroup>
          <ListRow
            icon="tag-outline"
            label="Version"
            accessory={<AppText variant="secondary">{version}</AppText>}
          />
          {POLICY_PAGES.map(({ path, ...page }) => (
            <LinkRow key={path} {...page} url={apiBaseUrl + path} />
          ))}
        </RowGroup>
        <RowGroup heading="Data credits">
          {DATA_CREDITS.map((credit) => (
            <LinkRow key={credit.url} {...credit} />
          ))}
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
