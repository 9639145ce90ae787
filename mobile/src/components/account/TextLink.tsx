import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** Opens `url` in the browser. */
export function TextLink({ label, url }: { label: string; url: string }): ReactNode {
  const { openUrl } = useExternalLinks();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <AppText variant="secondary" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  label: { textDecorationLine: 'underline' },
});
