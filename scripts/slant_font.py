"""Derives an italic font file from an upright one.

Neither iOS nor Android slants a bundled font, so a family without italics
(Caveat, Kalam) needs real files. The output is committed; run this only to add
such a family, and only if its licence has no Reserved Font Name.

Usage, with fontTools installed:
    python scripts/slant_font.py assets/fonts/Kalam-{Regular,Bold}.ttf
"""

import math
import sys
from pathlib import Path

from fontTools.pens.recordingPen import DecomposingRecordingPen
from fontTools.pens.transformPen import TransformPen
from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

SLANT_DEGREES = 13
ITALIC_STYLES = {"Regular": "Italic", "Bold": "Bold Italic"}
OS2_ITALIC_FLAG = 0x01
OS2_REGULAR_FLAG = 0x40
HEAD_ITALIC_FLAG = 0x02


def slant_glyphs(font):
    shear = math.tan(math.radians(SLANT_DEGREES))
    # Pivoting near mid x-height keeps each glyph centred in its advance width.
    matrix = (1, 0, shear, 1, -shear * font["head"].unitsPerEm / 4, 0)
    glyph_set = font.getGlyphSet()
    outlines = {name: DecomposingRecordingPen(glyph_set) for name in glyph_set}
    for name, outline in outlines.items():
        glyph_set[name].draw(outline)
    for name, outline in outlines.items():
        pen = TTGlyphPen(None)
        outline.replay(TransformPen(pen, matrix))
        glyph = font["glyf"][name] = pen.glyph()
        glyph.recalcBounds(font["glyf"])
        advance_width, _ = font["hmtx"][name]
        font["hmtx"][name] = (advance_width, glyph.xMin)


def mark_as_italic(font, family, style, postscript_name):
    font["post"].italicAngle = -SLANT_DEGREES
    font["head"].macStyle |= HEAD_ITALIC_FLAG
    font["OS/2"].fsSelection |= OS2_ITALIC_FLAG
    font["OS/2"].fsSelection &= ~OS2_REGULAR_FLAG
    names_by_id = {
        2: style,
        3: postscript_name,
        4: f"{family} {style}",
        6: postscript_name,
    }
    for record in font["name"].names:
        record.string = names_by_id.get(record.nameID, record.string)


def write_italic(upright_path):
    family, upright_style = upright_path.stem.split("-")
    style = ITALIC_STYLES[upright_style]
    postscript_name = f"{family}-{style.replace(' ', '')}"
    font = TTFont(upright_path, recalcTimestamp=False)
    slant_glyphs(font)
    mark_as_italic(font, family, style, postscript_name)
    font.save(upright_path.with_stem(postscript_name))


for argument in sys.argv[1:]:
    write_italic(Path(argument))
