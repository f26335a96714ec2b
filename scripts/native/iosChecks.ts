import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { generateNativeProject } from './expoCli';
import type { Checks } from './runSuites';

const TIKU_TYPE_IDENTIFIER = 'app.quizleaf.tiku';

interface InfoPlist {
  CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  UTExportedTypeDeclarations: {
    UTTypeIdentifier: string;
    UTTypeTagSpecification: Record<string, string[]>;
  }[];
  LSSupportsOpeningDocumentsInPlace: boolean;
  UIUserInterfaceStyle: string;
}

export function createIosChecks(workDirectory: string): Checks {
  const sourceDirectory = path.join(generateNativeProject('ios', workDirectory), 'Quizleaf');
  const readSource = (fileName: string): string => readFileSync(path.join(sourceDirectory, fileName), 'utf8');
  const infoPlist: InfoPlist = plist.parse(readSource('Info.plist'));

  return {
    'requests no permission': () => {
      const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(permissionKeys, []);
    },
    'excludes Documents from backups': () => {
      assert.match(readSource('AppDelegate.swift'), /\.documentDirectory.*isExcludedFromBackup = true/s);
    },
    'declares the .tiku extension': () => {
      const declaration = infoPlist.UTExportedTypeDeclarations.find(
        ({ UTTypeIdentifier }) => UTTypeIdentifier === TIKU_TYPE_IDENTIFIER,
      );
      assert.deepEqual(declaration?.UTTypeTagSpecification['public.filename-extension'], ['tiku']);
    },
    'opens .tiku, .doc and .docx files': () => {
      const contentTypes = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
      assert.deepEqual(contentTypes, [
        TIKU_TYPE_IDENTIFIER,
        'com.microsoft.word.doc',
        'org.openxmlformats.wordprocessingml.document',
      ]);
    },
    'receives a copy of an incoming file': () => {
      assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
    },
    "follows the system's dark mode": () => {
      assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
    },
  };
}
