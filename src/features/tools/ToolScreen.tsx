import { useEffect, useRef, type ReactNode } from 'react';
import { Awake } from '../shell/Awake';
import { Screen, type ScreenFrameProps, type Scroller } from '../shell/Screen';
import { useScreenFocus } from '../shell/screenFocus';

interface ToolScreenProps extends ScreenFrameProps {
  /** The latest roll or pick. A new one brings the top of a small screen back into view. */
  drawing?: unknown;
}

/** A screen that lies on the table, and so stays lit. */
export function ToolScreen({ drawing, ...props }: ToolScreenProps): ReactNode {
  const scroller = useRef<Scroller>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [drawing]);
  return (
    <>
      {useScreenFocus() && <Awake />}
      <Screen {...props} scroller={scroller} />
    </>
  );
}
