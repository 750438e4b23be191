const BOX_HEADER_BYTES = 8;
/** A box with this size holds its real size in the eight bytes after its header. */
const EXTENDED_SIZE = 1;
const QUICKTIME_BRAND = 'qt  ';

/** The box to look inside, at each depth. */
const CONTAINER_BOX_TYPES = ['moov', 'trak', 'mdia'];
/** Cameras and editors put the position, the device and the author in these. */
const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];

/** Checks box names only: `ftyp` opens an MP4 or QuickTime file, and `avcC` configures H.264. */
export function isH264Mp4(content: Buffer): boolean {
  const firstBoxType = content.toString('latin1', 4, 8);
  const majorBrand = content.toString('latin1', 8, 12);
  return firstBoxType === 'ftyp' && majorBrand !== QUICKTIME_BRAND && content.includes('avcC');
}

/** Turns each metadata box of `boxes` into padding, in place, so that no frame's offset changes. */
export function eraseMp4Metadata(boxes: Buffer, depth = 0): void {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= boxes.length) {
    const isExtended = boxes.readUInt32BE(offset) === EXTENDED_SIZE;
    const headerBytes = isExtended ? 2 * BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    const declaredBytes = isExtended
      ? Number(boxes.readBigUInt64BE(offset + BOX_HEADER_BYTES))
      : boxes.readUInt32BE(offset);
    // A size of 0 means that the box runs to the end.
    const boxBytes = declaredBytes < headerBytes ? boxes.length - offset : declaredBytes;
    const type = boxes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    const payload = boxes.subarray(offset + headerBytes, offset + boxBytes);

    if (type === CONTAINER_BOX_TYPES[depth]) {
      eraseMp4Metadata(payload, depth + 1);
    } else if (METADATA_BOX_TYPES.includes(type)) {
      boxes.write('free', offset + 4, 'latin1');
      payload.fill(0);
    }
    offset += boxBytes;
  }
}
