import { useContext, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import { ScrollIntoViewContext } from '../../../contexts/ScrollIntoViewContext';

/**
 * The form focuses its first invalid field. A field without a text input has
 * nothing to focus, so the view with the returned ref scrolls into view instead.
 */
export function useScrollOnFocus(fieldRef: RefCallBack | undefined) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(
    fieldRef,
    () => ({ focus: () => scrollIntoView?.(viewRef.current) }),
    [scrollIntoView],
  );
  return viewRef;
}
