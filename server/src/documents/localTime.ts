/** Returns a function that converts a timestamp to `YYYY-MM-DD HH:mm:ss` in `timeZone`. */
export function createLocalTimeConverter(timeZone: string): (timestamp: string) => string {
  // The Swedish locale formats times as YYYY-MM-DD HH:mm:ss.
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return timestamp => format.format(new Date(timestamp));
}
