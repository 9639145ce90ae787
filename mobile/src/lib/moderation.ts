/** A moderator's action that needs a reason. */
export interface ReasonRequest {
  action: 'reject' | 'hide' | 'suspend' | 'revoke-owner';
}
