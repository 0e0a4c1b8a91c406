import { createAudioPlayer } from "expo-audio";
import { ringer } from "../../device/ringer.js";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync() {} }));
jest.useFakeTimers();

async function startAndStopRinging() {
  const player = { play: jest.fn(), pause() {}, remove: jest.fn(), release() {} };
  createAudioPlayer.mockReturnValueOnce(player);
  await ringer.startRinging();
  ringer.stopRinging();
  return player;
}

test("an ended offer leaves no player for expo-audio to resume", async () => {
  const player = await startAndStopRinging();

  expect(player.remove).toHaveBeenCalledTimes(1);
});

test("the next offer rings on a new player", async () => {
  await startAndStopRinging();

  const player = await startAndStopRinging();

  expect(player.play).toHaveBeenCalledTimes(1);
});
