const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_AMPLITUDE = 31_000;
const DURATION_SECONDS = 2;
const ATTACK_SECONDS = 0.004;
const HARMONIC_GAINS = [1, 0.45, 0.18];

// A rising C major arpeggio, played twice. Traffic noise is mostly below 1 kHz, and a small
// speaker is loudest from 1 to 4 kHz, so the notes and their second harmonics stay in that band.
const PHRASE = [
  { frequencyHz: 1047, startSeconds: 0, durationSeconds: 0.2 },
  { frequencyHz: 1319, startSeconds: 0.11, durationSeconds: 0.2 },
  { frequencyHz: 1568, startSeconds: 0.22, durationSeconds: 0.2 },
  { frequencyHz: 2093, startSeconds: 0.33, durationSeconds: 0.5 },
];
const NOTES = [0, 0.75].flatMap((offsetSeconds) =>
  PHRASE.map((note) => ({ ...note, startSeconds: note.startSeconds + offsetSeconds })),
);

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function sampleNote({ frequencyHz, startSeconds, durationSeconds }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > durationSeconds) return 0;
  const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  const decay = 1 - (elapsedSeconds / durationSeconds) ** 2;
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  const harmonics = HARMONIC_GAINS.map((gain, index) => gain * Math.sin(phase * (index + 1)));
  return attack * decay * sumValues(harmonics);
}

/** Encodes `samples` (-1 to 1) as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write("data", 36);
  file.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const offset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    file.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), offset);
  });
  return file;
}

/** Returns the offer's ringtone as a WAV file. It ends in silence, so that it can loop. */
export function synthesizeOfferSound() {
  const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) =>
    sumValues(NOTES.map((note) => sampleNote(note, index / SAMPLE_RATE_HZ))),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return encodeWav(samples.map((sample) => sample / peak));
}
