"""Turns an uploaded file into a table: sheets, header rows, matched columns and data rows."""
