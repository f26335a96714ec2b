import { parseDocument } from '@/services/import/parseDocument';
import type { ServiceContext } from '@/services/serviceContext';
import { openDatabase } from '@/services/storage/openDatabase';
import type { AppServices, ExportFile, HapticEffect, SourceFile, SqlConnection } from '@/types/services';

import { createMemoryConnection } from './memoryConnection';

export interface FakeFile extends SourceFile {
  isCopyDeleted: boolean;
}

/** The state behind the fake services. A test sets the inputs and inspects the outputs. */
export interface FakeDevice {
  services: AppServices;
  /** For calling use cases directly. It shares its connection with services. */
  context: ServiceContext;
  connection: SqlConnection;
  currentTime: number;
  /** What the picker returns. Null means that the user cancels. */
  pickedFile: SourceFile | null;
  /** Delivered on subscription, like the file that launched the app. */
  launchFile: SourceFile | null;
  incomingListener: ((file: SourceFile) => void) | null;
  cachedExports: ExportFile[];
  hapticEffects: HapticEffect[];
}

export function createFakeFile(name: string | null, content: Uint8Array | string): FakeFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file: FakeFile = {
    name,
    size: bytes.length,
    isCopyDeleted: false,
    readBytes: async (maxByteCount) => bytes.subarray(0, maxByteCount),
    deleteCopy: () => {
      file.isCopyDeleted = true;
    },
  };
  return file;
}

/** Uses the real parser and real SQL. Seeds are 1, 2, 3 and so on. */
export async function createFakeDevice(): Promise<FakeDevice> {
  const connection = await createMemoryConnection();
  let lastSeed = 0;
  const services: AppServices = {
    openConnection: async () => connection,
    parseDocument,
    filePicker: { pickFile: async () => device.pickedFile },
    shareSheet: {
      shareFile: async (file) => {
        device.cachedExports.push(file);
      },
      deleteExportedFiles: async (bankId) => {
        device.cachedExports = device.cachedExports.filter((file) => file.bankId !== bankId);
      },
    },
    incomingFiles: {
      subscribe: (listener) => {
        device.incomingListener = listener;
        if (device.launchFile) listener(device.launchFile);
        return () => {
          device.incomingListener = null;
        };
      },
    },
    haptics: { playEffect: (effect) => device.hapticEffects.push(effect) },
    getCurrentTime: () => device.currentTime,
    createSeed: () => (lastSeed += 1),
  };
  const device: FakeDevice = {
    services,
    context: { ...services, database: await openDatabase(services.openConnection) },
    connection,
    currentTime: new Date(2027, 0, 7, 12).getTime(),
    pickedFile: null,
    launchFile: null,
    incomingListener: null,
    cachedExports: [],
    hapticEffects: [],
  };
  return device;
}
