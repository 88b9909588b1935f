export function getFontStyle(fontId, {isBold} = {}) {
  return {fontFamily: isBold ? 'Inter-SemiBold' : 'Inter-Regular'};
}
