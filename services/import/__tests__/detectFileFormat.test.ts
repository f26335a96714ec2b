import { detectFileFormat } from '../detectFileFormat';

it.each([
  ['zip', 'PK\x03\x04'],
  ['ole', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'],
  ['word2', '\xdb\xa5\x2d\x00'],
  ['json', '{"format":"tiku"}'],
  ['json', '\xef\xbb\xbf \r\n\t{'],
  ['rtf', '{\\rtf1'],
  ['html', '\n<!DOCTYPE html>'],
  ['html', '<?xml version="1.0"?><!-- saved --><HTML>'],
  ['html', '\xff\xfe<\x00h\x00t\x00m\x00l\x00'],
  ['html', 'MIME-Version: 1.0'],
  ['wordXml', '<?xml version="1.0"?>\n<w:wordDocument>'],
  ['unknown', '<?xml version="1.0"?><svg>'],
  ['unknown', '[1, 2]'],
  ['unknown', 'PK'],
  ['unknown', ''],
])('detects %s from %j', (expectedFormat, header) => {
  expect(detectFileFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});
