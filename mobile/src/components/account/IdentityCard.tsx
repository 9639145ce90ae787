import { useNavigation } from '@react-navigation/native';
import type { User } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const AVATAR_SIZE = 56;

export function IdentityCard({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [initial] = user.displayName ?? '';
  return (
    <Card style={styles.card} testID="identity-card">
      <View style={styles.avatar} aria-hidden>
        {initial ? (
          <AppText variant="title" color="onPrimary" allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        ) : (
          <Icon name="account-outline" size={30} color="onPrimary" />
        )}
      </View>
      <View style={layout.fill}>
        <AppText variant="heading">{user.displayName ?? 'No name yet'}</AppText>
        <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        color="accent"
        label="Edit name"
        onPress={() => navigation.navigate('EditName')}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...layout.row, gap: 12, paddingRight: SPACING.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
