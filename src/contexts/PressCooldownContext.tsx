// After an action, another one often appears under the finger: the record's next step, the next
// card's button, or a confirmation. The cooldown keeps the second half of a double tap from running it.
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { useRequiredContext } from './useRequiredContext';

// The two presses of a slow double tap are up to 500 ms apart.
const COOLDOWN_MS = 600;

interface Cooldown {
  isActive: boolean;
  start(): void;
}

const PressCooldownContext = createContext<Cooldown | undefined>(undefined);

function useCooldown({ startsOnMount }: { startsOnMount: boolean }): Cooldown {
  const [startCount, setStartCount] = useState(startsOnMount ? 1 : 0);
  const isActive = startCount > 0;

  useEffect(() => {
    if (startCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setStartCount(0), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [startCount]);

  return useMemo(
    () => ({ isActive, start: () => setStartCount(count => count + 1) }),
    [isActive],
  );
}

export function PressCooldownProvider({ children }: PropsWithChildren) {
  return (
    <PressCooldownContext value={useCooldown({ startsOnMount: false })}>
      {children}
    </PressCooldownContext>
  );
}

/** Returns the cooldown that every ActionTouchable shares. */
export function usePressCooldown(): Cooldown {
  return useRequiredContext(PressCooldownContext, 'PressCooldownContext');
}

/** Returns true while a press could be the second half of the double tap that mounted the caller. */
export function useIsJustMounted(): boolean {
  return useCooldown({ startsOnMount: true }).isActive;
}
