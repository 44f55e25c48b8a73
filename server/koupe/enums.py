"""Enumerations that several features share."""

from enum import StrEnum, auto


class Country(StrEnum):
    GR = "GR"
    NL = "NL"


class Language(StrEnum):
    EN = auto()
    EL = auto()
    NL = auto()


class Role(StrEnum):
    CLIENT = auto()
    PROFESSIONAL = auto()
    MODERATOR = auto()


class ServiceType(StrEnum):
    CUT = auto()
    COLOUR = auto()
    STYLING = auto()
    TREATMENT = auto()
    OTHER = auto()


class PlaceType(StrEnum):
    CLIENT = auto()
    PREMISES = auto()


class DecisionReason(StrEnum):
    """A reason that a moderator picks from a list."""

    SPAM = auto()
    OFFENSIVE = auto()
    OFF_TOPIC = auto()
    MISLEADING = auto()
    COPIED = auto()
    PERSONAL_DATA = auto()
    HARASSMENT = auto()
    IMPERSONATION = auto()
    UNSAFE = auto()
    OVERCHARGED = auto()
    REPEATED = auto()
    FORGED = auto()
    UNREADABLE = auto()
    NAME_MISMATCH = auto()
    INVALID_LICENCE = auto()
