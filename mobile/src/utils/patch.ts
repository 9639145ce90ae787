/** Like a spread, except that an undefined value in `patch` leaves the field unchanged. */
export function applyPatch<Target extends object>(target: Target, patch: Partial<Target>): Target {
  const definedEntries = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...target, ...Object.fromEntries(definedEntries) };
}
