import { use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/tokens';
import { OnlineContext } from './OnlineContext';
import { usePageStyle } from './ScreenFrame';
import { Pending } from './States';

export type Deferred<Props> = ComponentType<Props> & { preload(): Promise<unknown> };

const notFetched = {
  status: 'unreachable' as const,
  message: 'Check your connection.',
  errors: [],
};

/**
 * A component whose code the web app fetches apart. Unlike `React.lazy`, it draws at once when
 * preloaded, without Suspense's minimum wait, and a failed fetch can be tried again.
 */
export function deferred<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): Deferred<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const preload = (): Promise<typeof loaded> =>
    load().then(
      (module) => (loaded = module),
      () => undefined,
    );

  function Loader(props: Props): ReactNode {
    const [module, setModule] = useState<NonNullable<typeof loaded> | 'loading' | 'failed'>(
      loaded ?? 'loading',
    );
    const page = usePageStyle('single');
    const isOnline = use(OnlineContext);
    useEffect(() => {
      if (module === 'loading' || (module === 'failed' && isOnline))
        void preload().then((fetched) => setModule(fetched ?? 'failed'));
    }, [isOnline, module]);

    if (typeof module !== 'string') return <module.default {...props} />;
    const failure = module === 'failed' ? notFetched : undefined;
    return (
      <View style={[page, { paddingTop: space.lg }]}>
        <Pending remote={{ data: undefined, failure, refresh: async () => setModule('loading') }} />
      </View>
    );
  }
  return Object.assign(Loader, { preload });
}
