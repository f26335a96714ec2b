import { memoize } from '../memoize';
import { getStyleChain } from '../text/getStyleChain';
import { combineStyleFormats, type RunFormat } from '../text/runFormat';
import { applyCharacterSprms, type CharacterFormat, findCharacterStyleId } from './characterSprms';
import type { WordFile } from './openWordFile';
import { type ParagraphProperties, parseParagraphProperties, resolveExternalSprms } from './paragraphSprms';
import { parseFontNames } from './parseFontNames';
import { parseStyleSheet } from './parseStyleSheet';
import { parseChpx, parsePapx } from './propertyPages';

export interface ParagraphFormat extends ParagraphProperties {
  /** Returns the format of the character run with this propertiesOffset inside the paragraph. */
  resolveCharacterFormat(propertiesOffset: number): CharacterFormat;
}

/** Returns a function from a paragraph's propertiesOffset to its direct formatting applied over its style. */
export function createFormatResolver(file: WordFile): (propertiesOffset: number) => ParagraphFormat {
  const styles = parseStyleSheet(file.getTable('styles'));
  const fontNames = parseFontNames(file.getTable('fonts'));

  const resolveStyleRunFormat = memoize((styleId: number) =>
    getStyleChain(styles, styleId).reduce<RunFormat>(
      (format, style) => applyCharacterSprms(format, style.characterSprms, fontNames),
      {},
    ),
  );

  function resolveCharacterFormat(paragraphStyleId: number, propertiesOffset: number): CharacterFormat {
    const sprms = parseChpx(file.mainStream, propertiesOffset);
    const characterStyleId = findCharacterStyleId(sprms);
    let styleFormat = resolveStyleRunFormat(paragraphStyleId);
    if (characterStyleId)
      styleFormat = combineStyleFormats(styleFormat, resolveStyleRunFormat(characterStyleId));
    return applyCharacterSprms(styleFormat, sprms, fontNames);
  }

  const resolveParagraphStyle = memoize((styleId: number): ParagraphFormat => ({
    ...parseParagraphProperties(getStyleChain(styles, styleId).flatMap((style) => style.paragraphSprms)),
    resolveCharacterFormat: memoize((offset) => resolveCharacterFormat(styleId, offset)),
  }));

  return memoize((propertiesOffset) => {
    const { styleId, sprms } = parsePapx(file.mainStream, propertiesOffset);
    return {
      ...resolveParagraphStyle(styleId),
      ...parseParagraphProperties(resolveExternalSprms(sprms, file.getDataStream)),
    };
  });
}
