import { Platform } from 'react-native';
import { version as appVersion } from '../../../app.json';
import type { CrashReport } from '../../state/api/generated/endpoints';
import { LIMITS } from '../../state/api/generated/limits';

const ERROR_NAME_PATTERN = /^[A-Za-z]{0,35}Error$/;
/** Matches a Hermes frame such as `at saveItem (address at index.bundle:1:48213)`. */
const FRAME_PATTERN = /^\s*at (?:([\w$.]{1,80}) \()?.*:(\d{1,9}:\d{1,9})\)?$/;

function readFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines could pass for frames.
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap(line => {
      const [, functionName = 'anonymous', position] = FRAME_PATTERN.exec(line) ?? [];
      return position ? [`${functionName}@${position}`] : [];
    })
    .slice(0, LIMITS.CrashReport.frames.maxItems);
}

/** Describes where `thrown` arose. Its message is left out, because it can quote users' data. */
export function buildCrashReport(kind: CrashReport['kind'], thrown: unknown): CrashReport {
  const error = thrown instanceof Error ? thrown : undefined;
  return {
    kind,
    errorName: error && ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error',
    platform: Platform.OS,
    osVersion: String(Platform.Version),
    appVersion,
    frames: error ? readFrames(error) : [],
  };
}
