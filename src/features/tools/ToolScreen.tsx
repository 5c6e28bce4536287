import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { Screen, type ScreenFrameProps } from '../shell/Screen';
import { useScreenFocus } from '../shell/screenFocus';

function Awake(): null {
  // A browser may refuse the lock, and there is then none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A screen that lies on the table, and so stays lit. */
export function ToolScreen(props: ScreenFrameProps): ReactNode {
  return (
    <>
      {useScreenFocus() && <Awake />}
      <Screen {...props} />
    </>
  );
}
