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
