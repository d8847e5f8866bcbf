// Cheap files that the server takes for what they are declared to be. The same size and seed give the same bytes.
import { createCipheriv, hash, randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import type { MediaMime } from '@field-service/domain';

const hex = (digits: string): Buffer => Buffer.from(digits.replaceAll(' ', ''), 'hex');

function uint(value: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}

/** A plain grey JPEG of any size. Each of its two tables has one code, so that a block of 8 × 8 takes two bits. */
export function greyJpeg(width: number, height: number): Buffer {
  const table = (kind: string): string => `ffc4 0014 ${kind} 01 ${'00'.repeat(15)} 00`;
  return Buffer.concat([
    hex(`ffd8 ffdb 0043 00 ${'01'.repeat(64)} ffc0 000b 08`),
    uint(height, 2),
    uint(width, 2),
    hex(`01 011100 ${table('00')} ${table('10')} ffda 0008 01 0100 003f00`),
    Buffer.alloc(Math.ceil((Math.ceil(width / 8) * Math.ceil(height / 8)) / 4)),
    hex('ffd9'),
  ]);
}

/** A plain black PNG of any size. */
export function blackPng(width: number, height: number): Buffer {
  function chunk(name: string, data: Buffer): Buffer {
    const named = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([uint(data.length, 4), named, uint(crc32(named), 4)]);
  }
  return Buffer.concat([
    hex('89504e47 0d0a1a0a'),
    chunk('IHDR', Buffer.concat([uint(width, 4), uint(height, 4), hex('01 00 00 00 00')])),
    chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

const STARTS: Record<MediaMime, Buffer> = {
  'image/jpeg': greyJpeg(8, 8),
  'image/png': blackPng(8, 8),
  // One silent frame: MPEG-1 layer III, 32 kbit/s, 48 kHz, mono.
  'audio/mpeg': Buffer.concat([hex('fffb14c0'), Buffer.alloc(92)]),
  // Only the box that names the format, and then padding to the end: it cannot be played.
  'audio/mp4': Buffer.from('\0\0\0\x14ftypM4A \0\0\0\0isom\0\0\0\0free', 'latin1'),
};

/** Enough to tell one seed's file from another's. */
const LEAST_FILLER = 16;

/**
 * A tiny file of the kind, followed by noise up to `size` bytes, which decoders ignore. A file is never shorter than
 * its kind needs, which is under 160 bytes.
 */
export function sampleFile(mime: MediaMime, size: number, seed: number | string = randomUUID()): Buffer {
  const start = STARTS[mime];
  const noise = createCipheriv('aes-256-ctr', hash('sha256', String(seed), 'buffer'), Buffer.alloc(16));
  return Buffer.concat([start, noise.update(Buffer.alloc(Math.max(size - start.length, LEAST_FILLER)))]);
}
