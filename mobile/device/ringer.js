import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import offerSound from "../assets/offer.wav";

const VIBRATION_PATTERN_MS = [0, 600, 1400];

// A courier who is online expects offers to ring even with the phone on silent.
setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });

// expo-audio pauses a player when the app leaves the screen and resumes it on return, even after
// `pause`. Each offer therefore has its own player, which is released when the offer ends.
let player = null;

export const ringer = {
  // Async, so that iOS refusing to play in the background cannot throw into the caller.
  async startRinging() {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    player = createAudioPlayer(offerSound);
    player.loop = true;
    player.play();
  },

  stopRinging() {
    Vibration.cancel();
    if (!player) return;
    player.pause();
    player.remove();
    player.release();
    player = null;
  },
};
