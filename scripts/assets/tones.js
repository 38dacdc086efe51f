const RATE = 16000
const PEAK = 0.95 * 2 ** 15

const sine = (hertz, t) => Math.sin(2 * Math.PI * hertz * t)

/** A mono, 16-bit WAV file of `wave(t)`, which stays within ±1. */
function wavOf(seconds, wave) {
  const samples = Math.round(seconds * RATE)
  const file = Buffer.alloc(44 + 2 * samples)
  file.write('RIFF', 0)
  file.writeUInt32LE(file.length - 8, 4)
  file.write('WAVEfmt ', 8)
  file.writeUInt32LE(16, 16) // bytes in the format chunk
  file.writeUInt16LE(1, 20) // PCM
  file.writeUInt16LE(1, 22) // channels
  file.writeUInt32LE(RATE, 24)
  file.writeUInt32LE(2 * RATE, 28) // bytes a second
  file.writeUInt16LE(2, 32) // bytes a sample
  file.writeUInt16LE(16, 34) // bits a sample
  file.write('data', 36)
  file.writeUInt32LE(2 * samples, 40)
  for (let i = 0; i < samples; i++) file.writeInt16LE(Math.round(PEAK * wave(i / RATE)), 44 + 2 * i)
  return file
}

const BLAST_S = 0.25
const RAMP_S = 0.008

// Nearly a square wave: its third harmonic lies near 3 kHz, where small speakers are loud and the ear is keenest.
function siren(t) {
  const hertz = Math.floor(t / BLAST_S) % 2 ? 800 : 1100
  const into = t % BLAST_S
  const envelope = Math.min(1, into / RAMP_S, (BLAST_S - into) / RAMP_S)
  return envelope * (sine(hertz, t) + sine(3 * hertz, t) / 3 + sine(5 * hertz, t) / 5)
}

const bell = (hertz, t) =>
  t < 0 ? 0 : Math.min(1, t / RAMP_S) * Math.exp(-7 * t) * (0.65 * sine(hertz, t) + 0.2 * sine(2 * hertz, t))

export const TONES = {
  'siren.wav': wavOf(4 * BLAST_S, siren),
  // What an iPhone plays to stay awake.
  'silence.wav': wavOf(4, () => 0),
  'chime.wav': wavOf(1.1, t => bell(1319, t) + bell(1047, t - 0.22) + bell(1319, t - 0.44)),
}
