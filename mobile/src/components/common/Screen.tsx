import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface HeaderProps {
  title: string;
  /** `back` for a pushed screen, `close` for a modal, and `none` for a tab. */
  exit?: keyof typeof EXIT_BUTTONS | 'none';
  headerAction?: ReactNode;
}

export type ScreenProps = HeaderProps & ScreenFrameProps;

function Header({ title, exit = 'back', headerAction }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {exit !== 'none' && (
        <IconButton {...EXIT_BUTTONS[exit]} onPress={() => navigation.goBack()} />
      )}
      <AppText
        variant="title"
        role="heading"
        numberOfLines={2}
        style={exit === 'none' ? styles.tabTitle : styles.stackTitle}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

/** A screen with a title. `children` provide their own scrolling. */
export function Screen({
  title,
  exit,
  headerAction,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <Header title={title} exit={exit} headerAction={headerAction} />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.row,
    gap: SPACING.xs,
    minHeight: 56,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  tabTitle: { flex: 1, marginLeft: 12 },
  stackTitle: { flex: 1, fontSize: 22, lineHeight: 30 },
});
