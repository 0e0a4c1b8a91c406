import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export const display = {
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
