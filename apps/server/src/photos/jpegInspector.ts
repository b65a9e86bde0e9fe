const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const START_OF_SCAN = 0xda;
const FRAME_HEADERS = new Set([0xc0, 0xc1, 0xc2]);
// JFIF, and the tables that decoding needs. Any other segment may hold a position.
const PLAIN_SEGMENTS = new Set([0xe0, 0xdb, 0xc4, 0xdd, START_OF_SCAN, ...FRAME_HEADERS]);
// A marker, a length, and a frame header's precision, height and width.
const SEGMENT_HEAD_BYTES = 9;

/** Follows a JPEG's structure as it streams by. Decoding it would cost fifty times the upload. */
export class JpegInspector {
  pixels = 0;
  /** It has segments, or bytes after its end, that are not the picture. */
  mayHoldMetadata = false;
  private phase: 'signature' | 'segments' | 'scan' | 'ended' | 'broken' = 'signature';
  private unread: Buffer = Buffer.alloc(0);
  private toSkip = 0;

  get isWhole(): boolean {
    return this.phase === 'ended' && this.pixels > 0;
  }

  get isBroken(): boolean {
    return this.phase === 'broken';
  }

  push(chunk: Buffer): void {
    const bytes = this.unread.length > 0 ? Buffer.concat([this.unread, chunk]) : chunk;
    let at = this.toSkip;
    if (this.phase === 'signature' && bytes.length >= 2) {
      this.phase = bytes.readUInt16BE(0) === START_OF_IMAGE ? 'segments' : 'broken';
      at = 2;
    }
    while (this.phase === 'segments' && at + SEGMENT_HEAD_BYTES <= bytes.length)
      at += this.readSegment(bytes, at);
    if (this.phase === 'scan' && at < bytes.length) {
      const end = bytes.indexOf(END_OF_IMAGE, at);
      if (end >= 0) this.phase = 'ended';
      // The end marker's two bytes can fall in different chunks.
      at = end >= 0 ? end + END_OF_IMAGE.length : bytes.length - Number(bytes.at(-1) === 0xff);
    }
    if (this.phase === 'ended' && at < bytes.length) this.mayHoldMetadata = true;
    if (this.phase === 'ended' || this.phase === 'broken') at = bytes.length;
    this.toSkip = Math.max(at - bytes.length, 0);
    this.unread = bytes.subarray(at);
  }

  /** Returns the bytes that the segment takes. */
  private readSegment(bytes: Buffer, at: number): number {
    const marker = bytes.readUInt8(at + 1);
    if (bytes[at] !== 0xff) this.phase = 'broken';
    else if (marker === 0xff) return 1;
    else if (marker === START_OF_SCAN) this.phase = 'scan';
    else if (FRAME_HEADERS.has(marker)) this.pixels = bytes.readUInt16BE(at + 5) * bytes.readUInt16BE(at + 7);
    if (!PLAIN_SEGMENTS.has(marker)) this.mayHoldMetadata = true;
    return 2 + bytes.readUInt16BE(at + 2);
  }
}
