import { Screen } from '@/components/Screen';
import { NotFoundState } from '@/components/ScreenStates';

export function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
