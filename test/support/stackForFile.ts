import {afterAll, beforeAll} from 'vitest';
import {
  startStack,
  type Stack,
  type StackOptions,
} from '../../dev/scratchStack';

/** One real server among stand-ins for the tests of a file. */
export function stackForFile(options?: StackOptions) {
  const stack = {} as Stack;
  beforeAll(async () => {
    Object.assign(stack, await startStack(options));
  });
  afterAll(() => stack.close?.());
  return stack;
}
