/** Far deeper than any real style hierarchy. It also ends a cyclic one. */
const MAX_STYLE_DEPTH = 32;

/** Returns the style with styleId and its ancestors, root first. An unknown styleId gives no styles. */
export function getStyleChain<Id, Style extends { baseStyleId: Id }>(
  styles: ReadonlyMap<Id, Style>,
  styleId: Id,
): Style[] {
  const chain: Style[] = [];
  let style = styles.get(styleId);
  while (style && chain.length < MAX_STYLE_DEPTH) {
    chain.unshift(style);
    style = styles.get(style.baseStyleId);
  }
  return chain;
}
