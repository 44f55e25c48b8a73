from koupe.enums import Country, Language
from koupe.places.service import search_places

REGISTER_HEADER = (
    "straat;huisnummer;huisletter;huisnummertoevoeging;postcode;woonplaats;gemeente;provincie;"
    "lat;lon"
)
# Invented addresses in real towns.
REGISTER_ROWS = """\
Van Kamstraat;123;;1;1074ZX;Amsterdam;Amsterdam;Noord-Holland;52.354001;4.903001
Van Kamstraat;123;;2;1074ZX;Amsterdam;Amsterdam;Noord-Holland;52.354001;4.903001
Van Kamstraat;123;;H;1074ZX;Amsterdam;Amsterdam;Noord-Holland;52.354001;4.903001
Van Kamstraat;125;;;1074ZX;Amsterdam;Amsterdam;Noord-Holland;52.354301;4.903001
Van Kamstraat;118;A;;1074ZY;Amsterdam;Amsterdam;Noord-Holland;52.354001;4.903501
Van Kamstraat;118;B;;1074ZY;Amsterdam;Amsterdam;Noord-Holland;52.354201;4.903501
Van Kamstraat;14;D;1;1074NR;Amsterdam;Amsterdam;Noord-Holland;52.357001;4.903501
Korte Van Kamstraat;127;;;1074ZW;Amsterdam;Amsterdam;Noord-Holland;52.352001;4.901001
Tweede Burgemeester Vlechtdijk;5;;;1074ZV;Amsterdam;Amsterdam;Noord-Holland;52.351001;4.905001
Schaarweg;7;;;1074ZT;Amsterdam;Amsterdam;Noord-Holland;52.350001;4.906001
Schaarweg;7;;;2511ZX;'s-Gravenhage;'s-Gravenhage;Zuid-Holland;52.078001;4.315001
Schaarweg;7;S;;2511ZX;'s-Gravenhage;'s-Gravenhage;Zuid-Holland;52.078501;4.315001
Schaarweg;7;;;5854ZX;Bergen L;Bergen (L.);Limburg;51.600001;6.035001
Krultang 12;34;;;8243ZX;Lelystad;Lelystad;Flevoland;52.511001;5.441001
Föhnpark;1;;1;8243ZY;Lelystad;Lelystad;Flevoland;52.520001;5.450001
Föhnpark;1;;200;8243ZY;Lelystad;Lelystad;Flevoland;52.525001;5.450001
Utrechtse Kruin;2;;;8243ZW;Lelystad;Lelystad;Flevoland;52.515001;5.445001
"""


def list_places(query, country="GR", language="en", **options):
    return search_places(
        query=query, country=Country(country), language=Language(language), **options
    )


def find_first_place(query, country="GR", language="en"):
    return list_places(query, country, language)[0]


def write_address_file(directory, rows=REGISTER_ROWS):
    path = directory / "addresses.csv"
    path.write_text(f"{REGISTER_HEADER}\n{rows}", encoding="utf-8")
    return path
