import type { ModerationUser } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { getMemberName } from '../../utils/moderation/moderationText';
import { Icon } from '../common/Icon';
import { IconText } from '../common/IconText';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { SuspensionRow } from './SuspensionRow';

interface AuthorRowProps {
  /** Precedes the name. */
  prefix: string;
  user: ModerationUser;
}

/** Names the author, and expands to Suspend or Reinstate. */
export function AuthorRow({ prefix, user }: AuthorRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Shows the actions for this account"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={layout.fill}>
          <IconText icon="account-outline" text={`${prefix} ${getMemberName(user)}`} />
        </View>
        {user.isSuspended && (
          <View>
            <Tag label="Suspended" color="danger" />
          </View>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
      </Touchable>
      {isExpanded && <SuspensionRow user={user} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...layout.row, minHeight: MIN_TOUCH_SIZE } });
