import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/**
 * A component whose code is fetched when first drawn.
 * Unlike `React.lazy`, it adds no wait of its own and can be tried again.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  const loaded: { Component: ComponentType<Props> } = { Component: () => null };
  async function fetchCode() {
    loaded.Component = await load();
    return loaded.Component;
  }

  return function Lazy(props: Props) {
    const { showBoundary } = useErrorBoundary();
    const [Component, setComponent] = useState(() => loaded.Component);
    useEffect(() => {
      fetchCode().then((fetched) => setComponent(() => fetched), showBoundary);
    }, [showBoundary]);
    return <Component {...props} />;
  };
}
