import { useNavigation } from "@react-navigation/native";
import { ErrorState } from "./ErrorState.js";
import { Header } from "./Header.js";
import { Screen } from "./Screen.js";
import { SkeletonRows } from "./SkeletonRows.js";

/** Replaces a stack screen whose `query` has no data: a skeleton, or the error with a retry. */
export function QueryFallbackScreen({ title, query }) {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <SkeletonRows />}
    </Screen>
  );
}
