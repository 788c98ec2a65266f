const WITH_UNITS =
  /^(?:(\d{1,2})h)?(?:(\d{1,4})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/i;
const ON_A_CLOCK = /^(?:(\d{1,2}):)?(\d{1,3}):(\d\d)$/;
export const LATEST_START = 100 * 3600 - 1;

/** The seconds in "90", "90s", "1m30s" or "1:30". Null for the very beginning. */
export function readStartTime(text = ''): number | null {
  const [, hours = 0, minutes = 0, seconds = 0] =
    WITH_UNITS.exec(text) ?? ON_A_CLOCK.exec(text) ?? [];
  const total = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return total > 0 && total <= LATEST_START ? total : null;
}
