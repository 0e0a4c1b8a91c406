import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import offerSound from "../assets/offer.wav";

const VIBRATION_PATTERN_MS = [0, 600, 1400];

// A courier who is online expects offers to ring even with the phone on silent.
setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });

const player = createAudioPlayer(offerSound);
player.loop = true;

export const ringer = {
  // Async, so that iOS refusing to play in the background cannot throw into the caller.
  async startRinging() {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    player.play();
  },

  async stopRinging() {
    Vibration.cancel();
    player.pause();
    await player.seekTo(0);
  },
};
