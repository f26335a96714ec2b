/** The parts of word-extractor 1.0.4 that services/import/doc/wordExtractorAdapter.ts uses. */

declare module 'word-extractor/lib/buffer-reader' {
  export default class BufferReader {
    constructor(buffer: Buffer);
    buffer(): Buffer;
  }
}

declare module 'word-extractor/lib/ole-compound-doc' {
  import type BufferReader from 'word-extractor/lib/buffer-reader';

  export interface OleHeader {
    secSize: number;
    shortSecSize: number;
    shortStreamMax: number;
    SATSize: number;
    MSATSize: number;
    dirSecId: number;
  }

  export interface AllocationTable {
    /** The next sector of each sector, or a negative value at the end of a chain. */
    _table: number[];
    getSecIdChain(startSectorId: number): number[];
  }

  export default class OleCompoundDoc {
    constructor(reader: BufferReader);
    _header: OleHeader;
    _SAT: AllocationTable;
    _SSAT: AllocationTable;
    _directoryTree: { root: { streams: Partial<Record<string, { secId: number; size: number }>> } };
    _readHeader(): Promise<void>;
    _readMSAT(): Promise<void>;
    _readSAT(): Promise<void>;
    _readSSAT(): Promise<void>;
    _readDirectoryTree(): Promise<void>;
    _readSectors(sectorIds: number[]): Promise<Buffer>;
    _getFileOffsetForSec(sectorId: number): number;
    _getFileOffsetForShortSec(sectorId: number): number;
  }
}

declare module 'word-extractor/lib/word-ole-extractor' {
  export default class WordOleExtractor {
    _pieces: { startFilePos: number; totLength: number; bpc: 1 | 2 }[];
    writePieces(mainStream: Buffer, tableStream: Buffer): void;
  }
}
