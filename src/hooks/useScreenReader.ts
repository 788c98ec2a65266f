import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';

/** The system first moves the focus itself, away from the view that has gone. */
const FOCUS_DELAY_MS = 300;

export function useIsScreenReaderOn(): boolean {
  return useStore(useServices().screenReader.state).isOn;
}

/** For the view that a screen reader starts on, where a screen's whole content is replaced. */
export function useReaderFocus(): RefObject<View | null> {
  const { screenReader } = useServices();
  const view = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (view.current) screenReader.focus(view.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);
  return view;
}
