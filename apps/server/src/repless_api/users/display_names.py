"""Validation and comparison of display names."""

import re
import unicodedata

MIN_DISPLAY_NAME_LENGTH = 3
MAX_DISPLAY_NAME_LENGTH = 20

# Control, format (including bidirectional), private use, line and paragraph separator.
FORBIDDEN_CATEGORIES = frozenset({"Cc", "Cf", "Co", "Zl", "Zp"})
# Format characters that Persian, Indic and Mongolian spelling and emoji sequences need.
ALLOWED_FORMAT_CHARACTERS = frozenset(
    "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}\N{MONGOLIAN VOWEL SEPARATOR}"
)
# Allowed characters without a glyph: joiners, fillers, variation selectors and the blank
# Braille pattern.
INVISIBLE_CHARACTERS = re.compile(
    r"[\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200c\u200d\u2800\u3164\ufe00-\ufe0f\uffa0"
    r"\U000e0100-\U000e01ef]"
)


def normalize_display_name(display_name: str) -> str:
    """Return `display_name` trimmed, in NFC and with single spaces, or raise ValueError."""
    display_name = display_name.strip()
    if any(is_forbidden_character(character) for character in display_name):
        raise ValueError("must not contain control or formatting characters")
    display_name = collapse_whitespace(unicodedata.normalize("NFC", display_name))
    if not MIN_DISPLAY_NAME_LENGTH <= len(display_name) <= MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(
            f"must have {MIN_DISPLAY_NAME_LENGTH} to {MAX_DISPLAY_NAME_LENGTH} characters"
        )
    if not build_display_name_key(display_name):
        raise ValueError("must contain a visible character")
    return display_name


def build_display_name_key(display_name: str) -> str:
    """Return a key that ignores case, compatibility forms and invisible characters."""
    visible_name = INVISIBLE_CHARACTERS.sub("", display_name)
    folded_name = unicodedata.normalize("NFKC", visible_name).casefold()
    # Case folding does not preserve the normalization form.
    return collapse_whitespace(unicodedata.normalize("NFKC", folded_name))


def is_forbidden_character(character: str) -> bool:
    return (
        unicodedata.category(character) in FORBIDDEN_CATEGORIES
        and character not in ALLOWED_FORMAT_CHARACTERS
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
