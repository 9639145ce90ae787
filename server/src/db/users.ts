/** The columns of the API's `User`, from `users`. */
export const USER_COLUMNS = `
  users.id,
  users.email,
  users.display_name AS "displayName",
  users.role,
  users.notify_updates AS "notifyUpdates",
  users.suspended_at IS NOT NULL AS "isSuspended",
  users.created_at AS "createdAt"`;
