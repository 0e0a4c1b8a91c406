import { useMediaQuery } from "@mantine/hooks";

/** Returns true on an upright tablet, where a table drops a column to keep its warnings in view. */
export function useIsNarrowScreen() {
  return useMediaQuery("(width < 62em)", false, { getInitialValueInEffect: false });
}
