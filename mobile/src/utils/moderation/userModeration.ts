import type { ModerationUser } from '@wayside/core';
import type { ModerationAction } from '../../lib/moderation';
import type { StandReference } from '../../offline/writes';
import { getMemberName, PRESET_REASONS } from './moderationText';

export function buildRevokeAction(stand: StandReference, owner: ModerationUser): ModerationAction {
  const name = getMemberName(owner);
  return {
    request: {
      collection: 'stands',
      id: stand.id,
      verb: 'revoke-owner',
      body: { userId: owner.id },
    },
    label: 'Revoke',
    consequence: 'Ends their ownership of this stand. They see your reason.',
    successMessage: `${name} no longer owns ${stand.name}`,
    tone: 'danger',
    reasonPrompt: {
      title: 'Revoke ownership',
      subject: `${name}, owner of ${stand.name}`,
      presets: PRESET_REASONS.revocation,
    },
    affectedStand: { id: stand.id },
  };
}

export function buildSuspendAction(user: ModerationUser): ModerationAction {
  const name = getMemberName(user);
  return {
    request: { collection: 'users', id: user.id, verb: 'suspend' },
    label: 'Suspend',
    consequence: 'Stops them adding or changing anything. What they posted stays.',
    successMessage: `${name} suspended`,
    tone: 'danger',
    reasonPrompt: { title: 'Suspend account', subject: name, presets: PRESET_REASONS.suspension },
  };
}

export function buildReinstateAction(user: ModerationUser): ModerationAction {
  return {
    request: { collection: 'users', id: user.id, verb: 'reinstate' },
    label: 'Reinstate',
    consequence: 'Lets them post and make changes again.',
    successMessage: `${getMemberName(user)} reinstated`,
    tone: 'outlined',
    queueName: 'suspended',
  };
}
