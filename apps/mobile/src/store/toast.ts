import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const useToast = create<{ toast: { message: string; action?: ToastAction } | null }>(() => ({
  toast: null,
}));

export const showToast = (message: string, action?: ToastAction) =>
  useToast.setState({ toast: { message, action } });

export const hideToast = () => useToast.setState({ toast: null });
