import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { useAdapters } from '../context/AdaptersContext';
import { createAppStore } from './createAppStore';
import { subscribeToDevice } from './deviceSubscriptions';

/** Renders `children` once the stored state is restored. */
export default function StoreProvider({ children }) {
  const adapters = useAdapters();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState(null);

  useEffect(() => {
    createAppStore(adapters).then(setStore, showBoundary);
  }, [adapters, showBoundary]);

  useEffect(() => (store ? subscribeToDevice(store) : undefined), [store]);

  return store && <Provider store={store}>{children}</Provider>;
}
