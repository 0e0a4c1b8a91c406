import { useSearchParams } from "react-router";

/**
 * Returns `[filters, setFilters]` for the query parameters named in `defaults`.
 * `setFilters(changes, navigateOptions)` keeps the other filters and returns to the first page.
 */
export function useUrlFilters(defaults) {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, searchParams.get(name) ?? defaults[name]]),
  );

  function setFilters(changes, navigateOptions) {
    // Read from the address bar, since `searchParams` is stale in a debounced call.
    const nextParams = new URLSearchParams(window.location.search);
    nextParams.delete("cursor");
    for (const [name, value] of Object.entries(changes)) {
      if (value === defaults[name]) nextParams.delete(name);
      else nextParams.set(name, value);
    }
    setSearchParams(nextParams, navigateOptions);
  }

  return [filters, setFilters];
}
