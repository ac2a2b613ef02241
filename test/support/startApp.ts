import { Stack } from '../../dev/stack/Stack';

export default async function startApp() {
  const stack = new Stack('browserTests');
  return stack.startForTests(() => stack.startWithOptimisedApp());
}
