"""Reads one untrusted PDF with PDFium, in a process of its own.

Usage: python -m koupe.file_access.pdf_worker PATH [PAGE_NUMBER]

Writes the number of pages to standard output, or the given page as a JPEG.
"""

import sys

import pypdfium2
import pyvips

MAX_MEMORY_BYTES = 512 * 1024 * 1024
PAGE_EDGE_PIXELS = 2000
JPEG_QUALITY = 80
MISSING_PAGE_EXIT_CODE = 3


def limit_resources() -> None:
    # Only Linux, which production runs on, enforces RLIMIT_DATA.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
        # A core dump would contain the document.
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))


def render_page(page: pypdfium2.PdfPage) -> bytes:
    bitmap = page.render(
        scale=PAGE_EDGE_PIXELS / max(page.get_size()),
        force_bitmap_format=pypdfium2.raw.FPDFBitmap_BGR,
        rev_byteorder=True,
    )
    image = pyvips.Image.new_from_memory(
        bytes(bitmap.buffer), bitmap.width, bitmap.height, bitmap.n_channels, "uchar"
    )
    return bytes(image.jpegsave_buffer(Q=JPEG_QUALITY))


def main(path: str, page_number: str | None = None) -> None:
    limit_resources()
    document = pypdfium2.PdfDocument(path)
    # Without this, the values of a filled-in form are not drawn.
    document.init_forms()
    if page_number is None:
        print(len(document))
    elif int(page_number) > len(document):
        sys.exit(MISSING_PAGE_EXIT_CODE)
    else:
        sys.stdout.buffer.write(render_page(document[int(page_number) - 1]))


if __name__ == "__main__":
    main(*sys.argv[1:])
