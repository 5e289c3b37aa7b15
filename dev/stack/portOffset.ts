const PORT_OFFSET_STEP = 100;
const MAX_PORT_OFFSET = 25_000;

/** Returns CORKLIGHT_PORT_OFFSET, or `defaultOffset` if it is unset or empty. */
export function readPortOffset(defaultOffset: number, environment = process.env): number {
  const value = environment.CORKLIGHT_PORT_OFFSET;
  const offset = value ? Number(value) : defaultOffset;
  if (offset % PORT_OFFSET_STEP !== 0 || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `CORKLIGHT_PORT_OFFSET must be a multiple of ${PORT_OFFSET_STEP} from 0 to ${MAX_PORT_OFFSET}, but is "${value}".`,
    );
  }
  return offset;
}
