import type { ContentType } from '../../types/cleaner';
import { convertBytesToText } from '../../utils/encoding';

const EXTENSIONS: [ContentType, string][] = [
  [
    'photos',
    `jpg jpeg jpe jfif jxl jp2 png apng gif webp heic heif hif avif bmp tif tiff svg psd xcf kra mpo insp
     dng raw arw cr2 cr3 crw nef nrw orf pef raf rw2 sr2 srw x3f 3fr`,
  ],
  [
    'videos',
    'mp4 m4v mov mkv webm avi 3gp 3gpp 3g2 mpg mpeg ts mts m2ts vob wmv asf flv ogv rmvb mxf insv lrv braw r3d',
  ],
  [
    'audio',
    'mp3 m4a m4b aac flac wav ogg oga opus amr awb 3ga wma aif aiff ape wv dsf mka mid midi aax caf ac3',
  ],
  [
    'documents',
    `pdf doc docx docm xls xlsx xlsm ppt pptx pps ppsx odt ods odp odg pages numbers key rtf txt md tex csv tsv
     htm html mht mhtml epub mobi azw azw3 djvu fb2 cbr cbz xps one sdocx eml msg mbox pst vcf ics gpx kml kmz
     dwg dxf kdbx pem p12 pfx gpg wallet pkpass crypt12 crypt14 crypt15`,
  ],
];

const CONTENT_TYPE_BY_EXTENSION = new Map(
  EXTENSIONS.flatMap(([type, list]) => list.split(/\s+/).map(name => [name, type] as const)),
);

export const SIGNATURE_LENGTH = 64;

/** Latin-1 prefixes at a byte offset. */
const SIGNATURES: [offset: number, prefixes: string[]][] = [
  // JPEG, JPEG XL, PNG, GIF, BMP, Photoshop, TIFF and the raw formats of cameras
  [0, ['\xff\xd8\xff', '\xff\n', '\x89PNG', 'GIF8', 'BM', '8BPS', 'II', 'MM\0', 'FUJIFILM']],
  // WebP, AVI and WAV, AIFF, Matroska, Flash video, ASF, and MPEG program and transport streams
  [0, ['RIFF', 'FORM', '\x1aE\xdf\xa3', 'FLV', '0&\xb2u', '\0\0\x01\xba', 'G@']],
  // MP3 with and without a tag, AAC, FLAC, Ogg and AMR
  [0, ['ID3', '\xff\xfb', '\xff\xf3', '\xff\xf1', '\xff\xf9', 'fLaC', 'OggS', '#!AMR']],
  // MP4, QuickTime, HEIF and AVIF, also when the recording was interrupted
  [4, ['ftyp', 'moov', 'mdat', 'free', 'wide', 'JXL ']],
  // PDF, RTF, Office 97 and KeePass
  [0, ['%PDF', '{\\rtf', '\xd0\xcf\x11\xe0', '\x03\xd9\xa2\x9a']],
  // The name of the first ZIP entry of Office Open XML, OpenDocument and EPUB
  [30, ['[Content_Types]', '_rels/', 'docProps/', 'word/', 'xl/', 'ppt/', 'mimetype']],
];

/** `extension` is in lower case. */
export function getContentType(extension: string): ContentType {
  return CONTENT_TYPE_BY_EXTENSION.get(extension) ?? 'other';
}

/** Looks at every extension, so `photo.jpg.tmp` and `photo.JPG (1)` are photos. */
export function hasUserContentName(fileName: string): boolean {
  const extensions = fileName.toLowerCase().match(/\.[a-z0-9]+/g) ?? [];
  return extensions.some(extension => CONTENT_TYPE_BY_EXTENSION.has(extension.slice(1)));
}

/** `header` is the first SIGNATURE_LENGTH bytes of a file. */
export function hasUserContentSignature(header: Uint8Array): boolean {
  const text = convertBytesToText(header, 'latin1');
  return SIGNATURES.some(([offset, prefixes]) =>
    prefixes.some(prefix => text.startsWith(prefix, offset)),
  );
}
