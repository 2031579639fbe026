export const BYTES_PER_SAMPLE = 2;

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const BYTE_RATE_OFFSET = 8;
const PCM_FORMAT_TAG = 1;

/** Wraps 16-bit mono `pcm` in a WAV container. */
export function encodeWav({pcm, sampleRate}) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - CHUNK_HEADER_BYTES + pcm.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

function readTag(wav, offset) {
  return wav.toString('latin1', offset, offset + 4);
}

/** Returns the offset of the chunk's payload, or null. */
function findChunk(wav, tag) {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= wav.length) {
    if (readTag(wav, offset) === tag) {
      return offset + CHUNK_HEADER_BYTES;
    }
    const size = wav.readUInt32LE(offset + 4);
    offset += CHUNK_HEADER_BYTES + size + (size % 2);
  }
  return null;
}

/**
 * A server that streams WAV writes 0 or 0xFFFFFFFF as its lengths, which phone
 * decoders reject. Corrects them in place and returns `{audio, durationMs}`, or
 * null if `wav` is not a WAV file.
 */
export function repairWav(wav) {
  if (readTag(wav, 0) !== 'RIFF' || readTag(wav, 8) !== 'WAVE') {
    return null;
  }
  const formatOffset = findChunk(wav, 'fmt ');
  const dataOffset = findChunk(wav, 'data');
  if (!formatOffset || formatOffset + FORMAT_CHUNK_BYTES > dataOffset) {
    return null;
  }
  const byteRate = wav.readUInt32LE(formatOffset + BYTE_RATE_OFFSET);
  if (byteRate === 0) {
    return null;
  }

  const availableSize = wav.length - dataOffset;
  const declaredSize = wav.readUInt32LE(dataOffset - 4);
  const dataSize = Math.min(declaredSize || availableSize, availableSize);
  wav.writeUInt32LE(wav.length - CHUNK_HEADER_BYTES, 4);
  wav.writeUInt32LE(dataSize, dataOffset - 4);
  return {audio: wav, durationMs: (dataSize / byteRate) * 1000};
}
