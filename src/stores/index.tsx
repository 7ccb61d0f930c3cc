import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import type { Services } from '../types/services';
import { AppStores } from './AppStores';

const Stores = createContext<AppStores | null>(null);

export function WithStores({
  source,
  storage,
  device,
  children,
}: PropsWithChildren<Services>): ReactElement {
  const stores = useMemo(
    () => new AppStores({ source, storage, device }),
    [source, storage, device],
  );
  useEffect(() => stores.start(), [stores]);
  return <Stores value={stores}>{children}</Stores>;
}

function hookFor<K extends keyof AppStores>(name: K): () => AppStores[K] {
  return function useStore() {
    const stores = useContext(Stores);
    if (!stores) {
      throw new Error('Stores can be used only inside WithStores.');
    }
    return stores[name];
  };
}

export const useClock = hookFor('clock');
export const useContents = hookFor('contents');
export const useDevice = hookFor('device');
export const useHistory = hookFor('history');
export const usePatterns = hookFor('patterns');
export const usePreferences = hookFor('preferences');
export const useSync = hookFor('sync');
export const useTimeline = hookFor('timeline');
