import type { ParseDocument } from './import';

export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional: `?` or `?1`. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  readRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** A file that the user picked or that another app sent. */
export interface SourceFile {
  /** Display name with its extension, or null when the provider gives none. */
  name: string | null;
  /** Size in bytes, or null when the provider gives none. */
  size: number | null;
  /** Reads from the start of the file, at most maxByteCount bytes. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
  /** Deletes the app's own temporary copy, if there is one. Never deletes the original and never throws. */
  deleteCopy(): void;
}

export type FileKind = 'word' | 'tiku';

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(kind: FileKind): Promise<SourceFile | null>;
}

export interface ExportFile {
  bankId: string;
  /** A single path segment that is safe on every file system. */
  fileName: string;
  text: string;
}

export interface ShareSheet {
  /** Writes file to the cache and opens the system share sheet for it. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes every cached file that shareFile wrote for bankId. */
  deleteExportedFiles(bankId: string): Promise<void>;
}

export interface IncomingFiles {
  /**
   * Calls listener once for each file that another app opens in Quizleaf, including the file that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribe(listener: (file: SourceFile) => void): () => void;
}

export type HapticEffect = 'selection' | 'correct' | 'wrong';

export interface Haptics {
  /** Never throws. */
  playEffect(effect: HapticEffect): void;
}

/** Everything that the app needs from its host. Each entry point passes its own implementations. */
export interface AppServices {
  openConnection(): Promise<SqlConnection>;
  parseDocument: ParseDocument;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  incomingFiles: IncomingFiles;
  haptics: Haptics;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  /** An unsigned 32-bit seed for a shuffled session. */
  createSeed(): number;
}
