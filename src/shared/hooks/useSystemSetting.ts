import { useEffect, useState } from 'react';
import { useForegroundListener } from './useForegroundListener';

/** Reads a value that the user changes in the system settings, and reads it again when they return. */
export function useSystemSetting<Value>(
  readValue: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    readValue().then(setValue);
  }, [readValue]);
  useForegroundListener(() => readValue().then(setValue));
  return value;
}
