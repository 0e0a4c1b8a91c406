import { configure } from "@testing-library/react-native";

// Shorter than an offer, so that only the server can expire one during a wait.
configure({ asyncUtilTimeout: 20_000 });

// Responses and socket events arrive at any time, so their renders cannot be wrapped in `act`.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
