import type { Bytes } from '../../../src/types/crypto';
import { convertBytesToText, convertTextToBytes } from '../../../src/utils/encoding';

const JPEG_START = '\xff\xd8';
const JPEG_END = '\xff\xd9';
const COMMENT_MARKER = '\xff\xfe';
const LOCATION_TAG = /(?<=GPS:)[^;]*/;
const OTHER_IMAGE_SIGNATURE = /^(\x89PNG|GIF8|RIFF)/;
const METADATA_LENGTH = 512;

const readMetadataText = (content: Bytes) =>
  convertBytesToText(content.subarray(0, METADATA_LENGTH), 'latin1');

/** Inserts a JPEG comment that stands for the Exif GPS tags. */
export function addLocationTag(jpeg: Bytes, coordinates = '46.5583,8.5610'): Bytes {
  const comment = `GPS:${coordinates};`;
  const header = JPEG_START + COMMENT_MARKER + String.fromCharCode(0, comment.length + 2) + comment;
  const content = new Uint8Array(header.length + jpeg.length - JPEG_START.length);
  content.set(convertTextToBytes(header, 'latin1'));
  content.set(jpeg.subarray(JPEG_START.length), header.length);
  return content;
}

/** Content that the fakes accept as a geotagged JPEG. Its pixel data is `seed`, repeated. */
export function buildPhotoContent(seed: string, pixelByteCount = 600): Bytes {
  const text = JPEG_START + ''.padEnd(pixelByteCount, seed) + JPEG_END;
  return addLocationTag(convertTextToBytes(text, 'latin1'));
}

/** Zeroes the location and keeps the length, as Android does. */
export function redactLocation(content: Bytes): Bytes {
  const match = LOCATION_TAG.exec(readMetadataText(content));
  return match ? content.slice().fill(0, match.index, match.index + match[0].length) : content;
}

export function hasImageSignature(content: Bytes): boolean {
  const signature = String.fromCharCode(...content.subarray(0, 4));
  return signature.startsWith(JPEG_START) || OTHER_IMAGE_SIGNATURE.test(signature);
}

export function isTruncatedJpeg(content: Bytes): boolean {
  if (!readMetadataText(content).startsWith(JPEG_START)) return false;
  return content.findLastIndex((byte, index) => byte === 0xd9 && content[index - 1] === 0xff) < 0;
}
