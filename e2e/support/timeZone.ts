/** Returns a time zone in which the current hour is 12, with its current `YYYY-MM-DD` date. */
export function getMiddayZone() {
  const now = new Date();
  // Etc/GMT zones have a positive sign west of Greenwich.
  const hoursBehindUtc = now.getUTCHours() - 12;
  const sign = hoursBehindUtc < 0 ? '' : '+';
  return { timezoneId: `Etc/GMT${sign}${hoursBehindUtc}`, date: now.toISOString().slice(0, 10) };
}
