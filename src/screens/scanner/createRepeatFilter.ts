/** A blurred frame or two must not count as the code having left the view. */
const MAX_MISSED_FRAME_COUNT = 6;

/**
 * Returns a function that takes the code of each frame, if any, and returns it unless it has stayed
 * in view since it was last returned.
 */
export function createRepeatFilter(): (code: string | undefined) => string | undefined {
  const lastFrameIndexByCode = new Map<string, number>();
  let frameIndex = 0;
  return code => {
    frameIndex += 1;
    if (!code) {
      return undefined;
    }
    const missedFrameCount = frameIndex - 1 - (lastFrameIndexByCode.get(code) ?? -Infinity);
    lastFrameIndexByCode.set(code, frameIndex);
    return missedFrameCount > MAX_MISSED_FRAME_COUNT ? code : undefined;
  };
}
