"""Pure parsers that turn one cell into one value, or raise `CellError`."""
