import { Stack } from '../../dev/stack/Stack';

export default async function startEmulators() {
  const stack = new Stack('emulatorTests');
  return stack.startForTests(() => stack.startBackend());
}
