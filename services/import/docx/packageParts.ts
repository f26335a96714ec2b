import type { Checkpoint } from '../checkpoint';
import { assertWithinLimit } from '../contentLimits';
import { ImportError } from '../importError';
import { findChildren, type XmlElement } from './xml';
import { type BatchParser, XmlBatcher } from './XmlBatcher';
import { normalizePath, streamEntryText, type ZipArchive, type ZipEntry } from './zipArchive';

interface DocumentParts {
  document: ZipEntry;
  styles: ZipEntry | undefined;
  numbering: ZipEntry | undefined;
}

interface BatchedPart {
  batchParsers: BatchParser[];
  paragraphCount: number;
  elementCount: number;
}

/** Returns the target of the relationship of this type, or else the entry at defaultTarget, if any. */
type PartFinder = (relationshipType: string, defaultTarget: string) => ZipEntry | undefined;

export async function readPartBatches(entry: ZipEntry, checkpoint: Checkpoint): Promise<BatchedPart> {
  const batcher = new XmlBatcher();
  await streamEntryText(entry, (text) => {
    batcher.appendText(text);
    return checkpoint(0);
  });
  return {
    batchParsers: batcher.finishBatches(),
    paragraphCount: batcher.paragraphCount,
    elementCount: batcher.elementCount,
  };
}

/** Returns the root element of a part with all of its children, or undefined if there is no entry. */
export async function readPartRoot(
  entry: ZipEntry | undefined,
  checkpoint: Checkpoint,
): Promise<XmlElement | undefined> {
  if (!entry) return undefined;
  const { batchParsers, elementCount } = await readPartBatches(entry, checkpoint);
  assertWithinLimit('elementCount', elementCount);
  const batchRoots: XmlElement[] = [];
  for (const parseBatch of batchParsers) {
    batchRoots.push(parseBatch());
    await checkpoint(0);
  }
  return { ...batchRoots[0], children: batchRoots.flatMap((root) => root.children) };
}

/** sourcePath is the part whose relationships are read, or '' for those of the package. */
async function createPartFinder(
  archive: ZipArchive,
  sourcePath: string,
  checkpoint: Checkpoint,
): Promise<PartFinder> {
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf('/') + 1);
  const relationshipsEntry = archive.get(`${directory}_rels/${sourcePath.slice(directory.length)}.rels`);
  const relationships = findChildren(await readPartRoot(relationshipsEntry, checkpoint), 'Relationship');

  return (relationshipType, defaultTarget) => {
    const relationship = relationships.find(({ attributes }) =>
      attributes.Type?.endsWith(`/${relationshipType}`),
    );
    const target = relationship?.attributes.Target ?? defaultTarget;
    const entry = archive.get(normalizePath(target.startsWith('/') ? target : directory + target));
    if (relationship && !entry) throw new ImportError('damaged', `Relationship target=${target} is missing`);
    return entry;
  };
}

export async function findDocumentParts(archive: ZipArchive, checkpoint: Checkpoint): Promise<DocumentParts> {
  const findPackagePart = await createPartFinder(archive, '', checkpoint);
  const document = findPackagePart('officeDocument', 'word/document.xml');
  if (!document || !/\.xml$/i.test(document.name)) {
    throw new ImportError('notWordDocument', 'The ZIP archive has no XML main part');
  }

  const findDocumentPart = await createPartFinder(archive, normalizePath(document.name), checkpoint);
  return {
    document,
    styles: findDocumentPart('styles', 'styles.xml'),
    numbering: findDocumentPart('numbering', 'numbering.xml'),
  };
}
