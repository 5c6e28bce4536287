import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type Later<Props> = ((props: Props) => ReactNode) & { preload(): Promise<unknown> };

/**
 * A component whose code is loaded when it is first wanted. `React.lazy` would do, but it holds
 * the result back for 300 ms once its fallback has shown.
 */
export function later<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  waiting: ReactNode = null,
): Later<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= await load());
  function Loader(props: Props): ReactNode {
    const [{ Component, error }, setState] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: loaded });
    useEffect(() => {
      if (!Component)
        preload().then(
          (ready) => setState({ Component: ready }),
          (failure: unknown) => setState({ error: failure }),
        );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : waiting;
  }
  return Object.assign(Loader, { preload });
}
