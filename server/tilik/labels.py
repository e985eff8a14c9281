"""The words that workbooks and pushes use, in both languages."""

import datetime as dt
from typing import Literal, NamedTuple

from babel.dates import format_date

Language = Literal["id", "en"]


class Text(NamedTuple):
    en: str
    id: str

    def translate(self, language: Language) -> str:
        return self.id if language == "id" else self.en


# The import matches these as headers, so that a recap and the template import as they are.
FIELD_LABELS = {
    "name": Text("Project name", "Nama Paket"),
    "category": Text("Category", "Kategori"),
    "contractor": Text("Contractor", "Penyedia"),
    "contract_number": Text("Contract number", "No. Kontrak"),
    "budget_year": Text("Budget year", "Tahun Anggaran"),
    "funding_source": Text("Funding source", "Sumber Dana"),
    "budget_ceiling": Text("Budget ceiling", "Pagu Anggaran"),
    "contract_value": Text("Contract value", "Nilai Kontrak"),
    "disbursed": Text("Disbursed", "Realisasi Keuangan"),
    "start_date": Text("Start date", "Tanggal Mulai"),
    "end_date": Text("End date", "Tanggal Selesai"),
    "duration_days": Text("Duration", "Masa Pelaksanaan"),
    "actual_pct": Text("Actual progress", "Realisasi Fisik"),
    "physical_note": Text("Progress note", "Uraian Kemajuan"),
    "completion_date": Text("Handover date", "Tanggal PHO"),
    "district": Text("District", "Kecamatan"),
    "village": Text("Village", "Desa/Kel."),
    "address": Text("Address", "Alamat"),
    "coordinates": Text("Coordinates", "Koordinat"),
    "lat": Text("Latitude", "Lintang"),
    "lng": Text("Longitude", "Bujur"),
    "description": Text("Description", "Deskripsi"),
}

CATEGORY_LABELS = {
    "road": Text("Road", "Jalan"),
    "bridge": Text("Bridge", "Jembatan"),
    "building": Text("Building", "Gedung"),
    "drainage": Text("Drainage", "Drainase"),
    "irrigation": Text("Irrigation", "Irigasi"),
    "flood": Text("Flood", "Banjir"),
    "streetlight": Text("Streetlight", "Lampu Jalan"),
    "other": Text("Other", "Lainnya"),
}

PROJECT_STATUS_LABELS = {
    "on_track": Text("On track", "Sesuai Jadwal"),
    "near_deadline": Text("Near deadline", "Mendekati Batas Waktu"),
    "late": Text("Late", "Terlambat"),
    "problematic": Text("Problematic", "Bermasalah"),
    "completed": Text("Completed", "Selesai"),
}

REPORT_STATUS_LABELS = {
    "submitted": Text("Submitted", "Terkirim"),
    "in_review": Text("In review", "Diverifikasi"),
    "in_progress": Text("In progress", "Ditindaklanjuti"),
    "resolved": Text("Resolved", "Selesai"),
    "rejected": Text("Rejected", "Ditolak"),
}
AS_OF = Text("As of {}", "Keadaan per {}")


def describe_as_of(today: dt.date, language: Language) -> str:
    return AS_OF.translate(language).format(format_date(today, "d MMMM y", language))
