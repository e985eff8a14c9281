"""Builds the files that the import tests upload."""

import io

from openpyxl import Workbook

DEPARTMENT_SHEET = b"""\
DAFTAR PAKET KONSTRUKSI;;;;;;;;;;;
Tahun Anggaran 2026;;;;;;;;;;;
;;;;;;;;;;;
NO;Nama Paket;Penyedia;No. Kontrak;PAGU (Rp);Nilai Kontrak;Tgl Mulai;Tanggal Selesai;\
Masa Pelaksanaan (Hari);Realisasi Fisik ( % );Desa/Kel.;Koordinat
1;2;3;4;5;6;7;8;9;10;11;12
1;Pelebaran Jalan Anggrek;CV Alfa;A/1;Rp 900.000.000;Rp. 850.500.000,-;05/01/2026;30/11/2026;;\
52,25 %;Tembalang;-7,0601, 110,4402
2;"Jembatan Kali Biru; Tahap I";PT Beta;A/2;2.000.000.000;Rp1.899.999.999,50;1 Juni 2026;;\
90 Hari Kalender;-;;-6.9901 110.4203
;;;;;;;;;;;
3; Drainase Pasar Dahlia ;CV Gama;A/3;Rp 75,000,000;70000000;2 Pebruari 2026;2 Nopember 2026;;\
100;Sumurboto;
4;Talud Sungai Cemara;CV Delta;A/4;300.000.000;310.000.000;2026-04-01;2026-09-30;;10;Sumurboto;
;JUMLAH;;;3.275.000.000;3.130.499.999,50;;;;;;
"""


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_workbook(sheets, customize=None):
    """`sheets` maps a sheet name to its rows; `customize` may edit the workbook before saving."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    if customize:
        customize(workbook)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
