"""Puts row problems into words, once, for both the preview and the refused-rows workbook."""

import datetime as dt
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_decimal

from tilik.imports.problems import Problem
from tilik.labels import FIELD_LABELS, Language, Text

MAX_QUOTED_LENGTH = 60

MESSAGES = {
    # Cells
    "invalid_money": Text(
        "“{text}” is not an amount. Write it as 1.250.000.",
        "“{text}” bukan nilai uang. Tulis seperti 1.250.000.",
    ),
    "negative_money": Text("“{text}” is negative.", "“{text}” bernilai negatif."),
    "ambiguous_number": Text(
        "“{text}” can be read as thousands or as decimals. Write the full amount in rupiah.",
        "“{text}” dapat dibaca sebagai ribuan atau desimal. Tulis nilai penuh dalam rupiah.",
    ),
    "scientific_notation": Text(
        "“{text}” has lost digits. Format the column as a number and save it again.",
        "“{text}” kehilangan digit. Ubah format kolom menjadi angka, lalu simpan ulang.",
    ),
    "invalid_percent": Text(
        "“{text}” is not a percentage from 0 to 100.", "“{text}” bukan persentase 0 sampai 100."
    ),
    "invalid_year": Text("“{text}” is not a single year.", "“{text}” bukan satu tahun yang sah."),
    "invalid_duration": Text(
        "“{text}” is not a number of calendar days.", "“{text}” bukan jumlah hari kalender."
    ),
    "invalid_date": Text(
        "“{text}” is not a date. Write it as 28/08/2026.",
        "“{text}” bukan tanggal. Tulis seperti 28/08/2026.",
    ),
    "ambiguous_date": Text(
        "“{text}” is in a sheet with month-first dates. Choose the date order.",
        "“{text}” berada di lembar yang menulis bulan lebih dulu. Pilih urutan tanggal.",
    ),
    "invalid_coordinates": Text(
        "“{text}” is not a position in Indonesia. Write it as -7.0512, 110.4381.",
        "“{text}” bukan titik di Indonesia. Tulis seperti -7.0512, 110.4381.",
    ),
    "invalid_category": Text(
        "“{text}” is not Road, Bridge, Building, Drainage, Irrigation or Other.",
        "“{text}” bukan Jalan, Jembatan, Gedung, Drainase, Irigasi, atau Lainnya.",
    ),
    "formula_error": Text("the formula gives {text}.", "rumusnya menghasilkan {text}."),
    # Location
    "location_required": Text(
        "give coordinates or a village name.", "isi koordinat atau nama desa/kelurahan."
    ),
    "unknown_village": Text(
        "“{text}” is not a village of this region or district. Correct it or add coordinates.",
        "“{text}” bukan desa/kelurahan di wilayah atau kecamatan ini. Perbaiki atau isi koordinat.",
    ),
    "ambiguous_village": Text(
        "several villages are called “{text}”. Add the district or coordinates.",
        "ada beberapa desa/kelurahan bernama “{text}”. Tambahkan kecamatan atau koordinat.",
    ),
    # Matching
    "year_required": Text(
        "needed to find the project. Give one value for all rows.",
        "diperlukan untuk menemukan paket. Isi satu nilai untuk semua baris.",
    ),
    "several_matches": Text(
        "matches {count} projects of this year. Give each its own contract number.",
        "cocok dengan {count} paket pada tahun ini. Beri tiap paket nomor kontrak sendiri.",
    ),
    "duplicate_row": Text("repeats row {row_number}.", "sama dengan baris {row_number}."),
    # The project and progress rules
    "required": Text("required for a new project.", "wajib diisi untuk paket baru."),
    "too_short": Text("needs at least {limit} characters.", "minimal {limit} karakter."),
    "too_long": Text("longer than {limit} characters.", "lebih dari {limit} karakter."),
    "too_small": Text("below {limit}.", "kurang dari {limit}."),
    "too_large": Text("above {limit}.", "lebih dari {limit}."),
    "exceeds_budget_ceiling": Text("exceeds the budget ceiling.", "melebihi pagu anggaran."),
    "exceeds_contract_value": Text("exceeds the contract value.", "melebihi nilai kontrak."),
    "not_after_start_date": Text("must be after the start date.", "harus setelah tanggal mulai."),
    "before_start_date": Text("before the start date.", "mendahului tanggal mulai."),
    "date_in_future": Text("in the future.", "melewati hari ini."),
    "decrease_needs_note": Text(
        "lower than before, which needs a progress note of at least {limit} characters.",
        "lebih rendah dari sebelumnya, sehingga perlu uraian kemajuan minimal {limit} karakter.",
    ),
    "already_completed": Text("was already 100% earlier.", "sudah 100% sebelumnya."),
    # Warnings
    "rounded": Text("“{text}” is rounded to whole rupiah.", "“{text}” dibulatkan ke rupiah penuh."),
    "possible_fraction": Text(
        "read as {text}%. If the column holds fractions, format it as a percentage.",
        "dibaca {text}%. Jika kolom berisi pecahan, ubah formatnya menjadi persen.",
    ),
    "approximate_location": Text(
        "the pin is approximate, at {village}.", "titik lokasi berupa perkiraan, di {village}."
    ),
    "outside_region": Text(
        "the pin is {distance_km} km outside {region}.",
        "titik berada {distance_km} km di luar {region}.",
    ),
    "name_shortened": Text(
        "shortened to {limit} characters. The full text is kept in the description.",
        "dipersingkat menjadi {limit} karakter. Teks lengkap disimpan di deskripsi.",
    ),
    "category_from_name": Text(
        "blank, so it is taken from the project name.", "kosong, jadi diambil dari nama paket."
    ),
    "duration_mismatch": Text(
        "the dates span {day_count} days. The end date is used.",
        "rentang tanggalnya {day_count} hari. Tanggal selesai yang dipakai.",
    ),
    "similar_project": Text(
        "a project has this number in another year, or this name with another number. "
        "This row adds a new one.",
        "ada paket bernomor sama pada tahun lain, atau bernama sama dengan nomor lain. "
        "Baris ini menambah paket baru.",
    ),
    "newer_progress_kept": Text(
        "the newer {pct}% of {date} stays current. This figure only joins the history.",
        "progres terbaru {pct}% per {date} tetap berlaku. Angka ini hanya masuk riwayat.",
    ),
    "completion_date_unknown": Text(
        "not given, so the work counts as completed late, on {date}. Choose the real date.",
        "tidak ada, sehingga pekerjaan dianggap selesai terlambat pada {date}. "
        "Pilih tanggal sebenarnya.",
    ),
}
INVALID_VALUE = Text("not valid.", "tidak sah.")
SCHEDULE_CONFLICT = Text(
    "The project's own schedule does not fit these dates. Change both in the project editor.",
    "Jadwal khusus paket ini tidak sesuai dengan tanggal baru. Ubah keduanya di penyunting paket.",
)


def describe_problem(problem: Problem, reference: str | None, language: Language) -> str:
    """Return a sentence such as `Contract value (F10): exceeds the budget ceiling.`"""
    if problem.field == "schedule":
        return SCHEDULE_CONFLICT.translate(language)
    parameters = {
        name: _format_parameter(value, language) for name, value in problem.parameters.items()
    }
    detail = MESSAGES.get(problem.code, INVALID_VALUE).translate(language).format(**parameters)
    label = FIELD_LABELS[problem.field].translate(language)
    return f"{label} ({reference}): {detail}" if reference else f"{label}: {detail}"


def _format_parameter(value: object, language: Language) -> str:
    if isinstance(value, dt.date):
        return format_date(value, "d MMM y", language)
    if isinstance(value, Decimal):
        return format_decimal(value, locale=language)
    text = str(value)
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"
