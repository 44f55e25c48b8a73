from koupe.enums import Country, Language
from koupe.places.service import search_places


def list_places(query, country="GR", language="en"):
    return search_places(query=query, country=Country(country), language=Language(language))


def find_first_place(query, country="GR", language="en"):
    return list_places(query, country, language)[0]
