import { Platform } from 'react-native';

import type { AppErrorInput } from '@/api';
import { APP_VERSION } from '@/config';

const MAX_FRAME_COUNT = 30;
const TYPE_PATTERN = /^[A-Za-z_$][\w$]{0,59}$/;
// Hermes writes "    at name (address at file:line:column)".
const FRAME_PATTERN = /^\s+at ([\w$.?<>]{1,80}) \(.*:(\d{1,8}:\d{1,8})\)$/;

/** Omits the error's message, which can quote personal data, and the paths of files. */
export function buildErrorReport(error: unknown): AppErrorInput {
  const { name = '', message = '', stack = '' } = error instanceof Error ? error : {};
  const frames = stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const match = FRAME_PATTERN.exec(line);
      return match ? [`${match[1]}@${match[2]}`] : [];
    });
  return {
    type: TYPE_PATTERN.test(name) ? name : 'Unknown',
    frames: frames.slice(0, MAX_FRAME_COUNT),
    appVersion: APP_VERSION,
    platform: Platform.OS,
  };
}
