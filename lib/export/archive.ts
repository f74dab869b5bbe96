/** Writes an export as zip files, in bounded memory. It has no React Native import. */
import JSZip from 'jszip';
import type { FileWriter, ShareableFile } from '@/lib/services/types';
import {
  listImageEntries,
  listTextEntries,
  type ExportSource,
} from './contents';

const MEBIBYTE = 1024 * 1024;
/** JSZip holds every entry of an archive in memory, so a larger export is split. */
const MAX_PART_BYTES = 48 * MEBIBYTE;
/** After this many bytes, writing pauses so that the screen can update. */
const BYTES_PER_TASK = MEBIBYTE;

export interface ExportOptions {
  /** The file name without a part number or extension. */
  baseName: string;
  /** Returns the JPEG data, or null if it is not available now. */
  readImage(imageId: string): Promise<Uint8Array | null>;
  createFile(name: string): FileWriter;
  onProgress(doneCount: number, totalCount: number): void;
  signal: AbortSignal;
  maxPartBytes?: number;
}

export interface ExportPart extends ShareableFile {
  byteCount: number;
}

export interface ExportResult {
  /** Each is a complete zip file. The first holds the records. */
  parts: ExportPart[];
  missingImageCount: number;
  hasServerData: boolean;
}

function streamArchive(archive: JSZip, file: FileWriter): Promise<number> {
  const stream = archive.generateInternalStream({ type: 'uint8array' });
  let byteCount = 0;
  let nextPauseAt = BYTES_PER_TASK;
  return new Promise((resolve, reject) => {
    function writeChunk(chunk: Uint8Array) {
      try {
        file.write(chunk);
      } catch (error) {
        stream.pause();
        return reject(error);
      }
      byteCount += chunk.length;
      if (byteCount < nextPauseAt) return;
      nextPauseAt = byteCount + BYTES_PER_TASK;
      stream.pause();
      setTimeout(() => stream.resume());
    }
    stream
      .on('data', writeChunk)
      .on('error', reject)
      .on('end', () => resolve(byteCount))
      .resume();
  });
}

async function writePart(
  archive: JSZip,
  partNumber: number,
  { baseName, createFile }: ExportOptions
): Promise<ExportPart> {
  const name =
    partNumber === 1 ? `${baseName}.zip` : `${baseName}-part-${partNumber}.zip`;
  const file = createFile(name);
  try {
    const byteCount = await streamArchive(archive, file);
    return { name, uri: file.getUri(), mimeType: 'application/zip', byteCount };
  } finally {
    file.close();
  }
}

/** Returns null if `options.signal` was aborted. */
export async function writeExport(
  source: ExportSource,
  options: ExportOptions
): Promise<ExportResult | null> {
  const {
    readImage,
    onProgress,
    signal,
    maxPartBytes = MAX_PART_BYTES,
  } = options;
  const images = listImageEntries(source);
  const parts: ExportPart[] = [];
  let missingImageCount = 0;
  let archive = new JSZip();
  let partBytes = 0;

  for (const { path, text } of listTextEntries(source)) {
    // JSZip encodes a string in blocks, and would split a surrogate pair at a block's end.
    const bytes = new TextEncoder().encode(text);
    archive.file(path, bytes, { compression: 'DEFLATE' });
    partBytes += bytes.length;
  }
  for (const [index, { path, imageId }] of images.entries()) {
    onProgress(index, images.length);
    const bytes = await readImage(imageId);
    if (signal.aborted) return null;
    if (!bytes) {
      missingImageCount += 1;
      continue;
    }
    if (partBytes + bytes.length > maxPartBytes) {
      parts.push(await writePart(archive, parts.length + 1, options));
      archive = new JSZip();
      partBytes = 0;
    }
    archive.file(path, bytes);
    partBytes += bytes.length;
  }
  onProgress(images.length, images.length);
  parts.push(await writePart(archive, parts.length + 1, options));
  if (signal.aborted) return null;
  return {
    parts,
    missingImageCount,
    hasServerData: source.serverData !== null,
  };
}
