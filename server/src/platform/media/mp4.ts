const BOX_HEADER_BYTES = 8;
/** A box with this size holds its real size in the eight bytes after its header. */
const EXTENDED_SIZE = 1;
const QUICKTIME_BRAND = 'qt  ';

/** The box to look inside, at each depth. */
const CONTAINER_BOX_TYPES = ['moov', 'trak', 'mdia'];
/** Cameras and editors put the position, the device and the author in these. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];
/** The `hdlr` box of a video, sound or timecode track names one of these. */
const MEDIA_HANDLER_TYPES = ['vide', 'soun', 'tmcd'];

interface Box {
  type: string;
  typeField: Buffer;
  payload: Buffer;
}

/** Checks box names only: `ftyp` opens an MP4 or QuickTime file, and `avcC` configures H.264. */
export function isH264Mp4(content: Buffer): boolean {
  const firstBoxType = content.toString('latin1', 4, 8);
  const majorBrand = content.toString('latin1', 8, 12);
  return firstBoxType === 'ftyp' && majorBrand !== QUICKTIME_BRAND && content.includes('avcC');
}

/** The boxes of a file and of its containers, depth first. Each is a view into `content`. */
function* walkBoxes(content: Buffer, depth = 0): Generator<Box> {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= content.length) {
    const isExtended = content.readUInt32BE(offset) === EXTENDED_SIZE;
    const headerBytes = isExtended ? 2 * BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    const declaredBytes = isExtended
      ? Number(content.readBigUInt64BE(offset + BOX_HEADER_BYTES))
      : content.readUInt32BE(offset);
    // A size of 0 means that the box runs to the end.
    const boxBytes = declaredBytes < headerBytes ? content.length - offset : declaredBytes;
    const typeField = content.subarray(offset + 4, offset + BOX_HEADER_BYTES);
    const payload = content.subarray(offset + headerBytes, offset + boxBytes);
    const type = typeField.toString('latin1');

    yield { type, typeField, payload };
    if (type === CONTAINER_BOX_TYPES[depth]) {
      yield* walkBoxes(payload, depth + 1);
    }
    offset += boxBytes;
  }
}

/** Action cameras and drones record their position in a data or subtitle track. */
export function hasDataTrack(content: Buffer): boolean {
  for (const { type, payload } of walkBoxes(content)) {
    if (type === 'hdlr' && !MEDIA_HANDLER_TYPES.includes(payload.toString('latin1', 8, 12))) {
      return true;
    }
  }
  return false;
}

/** Turns each metadata box into padding, in place, so that no frame's offset changes. */
export function eraseMp4Metadata(content: Buffer): void {
  for (const { type, typeField, payload } of walkBoxes(content)) {
    if (METADATA_BOX_TYPES.includes(type)) {
      typeField.write('free', 'latin1');
      payload.fill(0);
    }
  }
}
