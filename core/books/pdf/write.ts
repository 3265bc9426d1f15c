import {
  JpegEmbedder,
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  typedArrayFor,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { FileWriter } from '../../services';
import type { Slot } from './compose';

const BUFFER_BYTES = 64 * 1024;
/** The system shrinks pictures on other threads. Each needs about 25 MB while it does. */
const PICTURES_AT_ONCE = 4;

interface Output {
  position(): number;
  put(part: string | Uint8Array): Promise<void>;
  flush(): Promise<void>;
}

/** Gathers small parts into one write, and hands large ones straight to the file. */
function bufferedOutput(file: FileWriter): Output {
  const buffer = new Uint8Array(BUFFER_BYTES);
  let held = 0;
  let position = 0;
  const flush = async (): Promise<void> => {
    if (held > 0) await file.append(buffer.slice(0, held));
    held = 0;
  };
  return {
    flush,
    position: () => position,
    async put(part) {
      const bytes = typedArrayFor(part);
      position += bytes.length;
      if (held + bytes.length > BUFFER_BYTES) await flush();
      if (bytes.length > BUFFER_BYTES) return file.append(bytes);
      buffer.set(bytes, held);
      held += bytes.length;
    },
  };
}

/**
 * Writes a document object by object, with a few JPEGs in memory at a time. The library's own `save` would
 * hold them all, and copy each byte by byte.
 */
export async function writePdf(
  file: FileWriter,
  { context }: PDFDocument,
  slots: Slot[],
  jpegFor: (slot: Slot) => Promise<Uint8Array>,
): Promise<void> {
  const output = bufferedOutput(file);
  const written: { ref: PDFRef; position: number }[] = [];

  async function putObject(ref: PDFRef, object: PDFObject): Promise<void> {
    written.push({ ref, position: output.position() });
    const opening = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
    if (!(object instanceof PDFStream)) return output.put(`${opening}${object}\nendobj\n`);
    object.updateDict();
    await output.put(`${opening}${object.dict}\nstream\n`);
    await output.put(object.getContents());
    await output.put('\nendstream\nendobj\n');
  }

  // The second line tells programs that the file is binary.
  await output.put('%PDF-1.7\n%\x81\x81\x81\x81\n');
  for (const [ref, object] of context.enumerateIndirectObjects()) await putObject(ref, object);
  const coming: Promise<Uint8Array>[] = [];
  const fetchAhead = (slot: Slot): void => {
    const jpeg = jpegFor(slot);
    // Its failure is met when its turn comes.
    jpeg.catch(noop);
    coming.push(jpeg);
  };
  try {
    slots.slice(0, PICTURES_AT_ONCE).forEach(fetchAhead);
    for (const [place, { ref }] of slots.entries()) {
      const jpeg = await coming.splice(0, 1)[0];
      if (place + PICTURES_AT_ONCE < slots.length) fetchAhead(slots[place + PICTURES_AT_ONCE]);
      await (await JpegEmbedder.for(jpeg)).embedIntoContext(context, ref);
      await putObject(ref, context.lookup(ref, PDFStream));
      context.delete(ref);
    }
  } finally {
    // If one fails, the others must end before the caller clears up.
    await Promise.allSettled(coming);
  }

  const index = PDFCrossRefSection.create();
  for (const { ref, position } of sortBy(written, 'ref.objectNumber')) index.addEntry(ref, position);
  const { Root, Info, ID } = context.trailerInfo;
  const trailer = PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info, ID }));
  await output.put(`${index}${trailer}\n${PDFTrailer.forLastCrossRefSectionOffset(output.position())}\n`);
  await output.flush();
}
