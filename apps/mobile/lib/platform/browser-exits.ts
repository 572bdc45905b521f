type Stop = () => void;

/** A phone's back button already reaches the navigator and any open modal. */
export function interceptBrowserBack(_onBack: () => void): Stop {
  return () => {};
}

/** A phone has no reload. */
export function askBeforeUnload(): Stop {
  return () => {};
}
