import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import type { Toast } from '../stores/interfaceStore';

/** Returns the function that shows a toast. The toast stays visible across navigation. */
export function useShowToast(): (toast: Toast) => void {
  const { interfaceStore } = useServices();
  return useCallback((toast) => interfaceStore.setState({ toast }), [interfaceStore]);
}
