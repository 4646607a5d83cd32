"""Reduces the spellings of a name to one comparable form."""

import re
import unicodedata

# Whitespace, accents, dashes, quotes, brackets, and the dots of the Cheonjiin keypad.
# Symbols such as %, _ and + stay, because they are text.
IGNORED_CHARACTERS = re.compile(
    r"[\s\u0300-\u036f\-\u2010-\u2015\u2212.,/()\[\]'\"\u2018-\u201d\u00b7\u119e\u11a2]+"
)
SCRIPT_RUNS = re.compile(r"[\u1100-\u11ff]+|[^\u1100-\u11ff]+")

FINAL_CONSONANTS = range(0x11A8, 0x11C3)
COMPOUND_VOWELS = {
    "WA": "O-A",
    "WAE": "O-AE",
    "OE": "O-I",
    "WEO": "U-EO",
    "WE": "U-E",
    "WI": "U-I",
    "YI": "EU-I",
}


def _lookup_jamo(position: str, names: str) -> str:
    return "".join(unicodedata.lookup(f"HANGUL {position} {name}") for name in names.split("-"))


KEYSTROKES_BY_JAMO = str.maketrans(
    {
        chr(code): _lookup_jamo("CHOSEONG", unicodedata.name(chr(code)).split()[-1])
        for code in FINAL_CONSONANTS
    }
    | {
        _lookup_jamo("JUNGSEONG", name): _lookup_jamo("JUNGSEONG", parts)
        for name, parts in COMPOUND_VOWELS.items()
    }
)


def build_name_key(name: str) -> str:
    """Return the identity of a name: `MT-07`, `mt 07` and their full-width forms give `mt07`."""
    return unicodedata.normalize("NFC", _fold_text(name))


def build_search_text(text: str) -> str:
    """Like `build_name_key`, with Hangul as keystrokes.

    Every state of a syllable's composition is then a prefix: 얌 matches 야마하.
    """
    return _fold_text(text).translate(KEYSTROKES_BY_JAMO)


def split_search_terms(query: str) -> list[str]:
    """Split at whitespace and between Hangul and other scripts, as in `혼다pcx`."""
    return [term for word in query.split() for term in SCRIPT_RUNS.findall(build_search_text(word))]


def _fold_text(text: str) -> str:
    return IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).casefold())
