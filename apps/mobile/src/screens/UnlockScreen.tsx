import { BigAction } from '../components/BigAction';
import { Hero } from '../components/Hero';
import { Screen } from '../components/Screen';
import { useStore, useWorkspace } from '../hooks/useWorkspace';

export function UnlockScreen() {
  const { access, platform } = useWorkspace();
  const { status } = useStore(access);
  const start = () => {
    access.startTrial();
    platform.navigate('/');
  };
  return (
    <Screen title="Unlock">
      <Hero title="Full Unlock" message="There is no subscription, and the trial never becomes a charge." />
      {status.kind === 'not-started' && (
        <BigAction primary title="Start trial" note="3 days, free" icon="time-outline" onPress={start} />
      )}
    </Screen>
  );
}
