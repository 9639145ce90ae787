import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Tone = 'accent' | 'warning' | 'danger';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  text,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, styles[tone]]} role={tone === 'danger' ? 'alert' : undefined}>
      <Icon name={icon} color={tone} />
      <AppText variant="secondary" color="text" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { ...layout.row, gap: 12, padding: 12, borderRadius: RADIUS.card },
  accent: { backgroundColor: colors.selectedFill },
  warning: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.warning },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
}));
