"""The header texts that name each field, most specific first."""

from tilik.imports.fields import ImportField

# Each field also matches its own name, such as `budget_ceiling`. Case, spacing, punctuation,
# units and the abbreviations below are ignored.
HEADER_ALIASES: dict[ImportField, str] = {
    ImportField.NAME: (
        "nama paket, nama pekerjaan, nama paket pekerjaan, paket pekerjaan, nama proyek, "
        "project name, package name, uraian pekerjaan, pekerjaan, paket, proyek, project, "
        "nama kegiatan, nama, title, kegiatan, uraian"
    ),
    ImportField.CATEGORY: "kategori, jenis infrastruktur, project category",
    ImportField.CONTRACTOR: (
        "penyedia, penyedia jasa, nama penyedia, nama penyedia jasa, rekanan, nama rekanan, "
        "kontraktor, kontraktor pelaksana, contractor name, nama perusahaan, pelaksana, "
        "penyedia nama, penyedia jasa nama, pemenang, nama pemenang, supplier, vendor"
    ),
    ImportField.CONTRACT_NUMBER: "nomor kontrak, kontrak nomor, contract nomor, nomor spk",
    ImportField.BUDGET_YEAR: "tahun anggaran, ta, fiscal year, tahun, year",
    ImportField.FUNDING_SOURCE: "sumber dana, sumber anggaran, sumber pendanaan, source of funds",
    ImportField.BUDGET_CEILING: (
        "pagu, pagu anggaran, nilai pagu, pagu dana, pagu paket, jumlah pagu, ceiling, "
        "anggaran, budget"
    ),
    ImportField.CONTRACT_VALUE: (
        "nilai kontrak, kontrak nilai, harga kontrak, contract amount, nilai spk"
    ),
    ImportField.DISBURSED: (
        "realisasi keuangan, realisasi anggaran, amount disbursed, disbursement, penyerapan, "
        "pencairan, progres keuangan, keuangan realisasi, keuangan"
    ),
    ImportField.START_DATE: (
        "tanggal mulai, tanggal mulai kontrak, tanggal mulai pekerjaan, mulai kontrak, mulai, "
        "tanggal awal, start, tanggal spmk"
    ),
    ImportField.END_DATE: (
        "tanggal selesai, tanggal selesai kontrak, tanggal selesai pekerjaan, selesai kontrak, "
        "tanggal berakhir, tanggal akhir, akhir kontrak, selesai, berakhir, finish date, end, "
        "finish, deadline"
    ),
    ImportField.DURATION_DAYS: (
        "masa pelaksanaan, waktu pelaksanaan, jangka waktu pelaksanaan, jangka waktu, durasi, "
        "duration"
    ),
    ImportField.ACTUAL_PCT: (
        "realisasi fisik, progres fisik, kemajuan fisik, fisik realisasi, progres realisasi, "
        "progres fisik realisasi, kemajuan fisik realisasi, physical progress, actual progress, "
        "actual, progres, fisik"
    ),
    ImportField.PHYSICAL_NOTE: (
        "uraian kemajuan, catatan fisik, catatan progres, keterangan fisik, progress note"
    ),
    ImportField.COMPLETION_DATE: "tanggal pho, pho, tanggal serah terima, handover date",
    ImportField.DISTRICT: "kecamatan, kec",
    ImportField.VILLAGE: "desa kelurahan, kelurahan desa, kelurahan, desa",
    ImportField.ADDRESS: "alamat, alamat lokasi, lokasi pekerjaan, lokasi, location",
    ImportField.COORDINATES: (
        "koordinat, titik koordinat, koordinat lokasi, koordinat gps, lat long, lat lng, gps"
    ),
    ImportField.LAT: "latitude, lintang, koordinat y",
    ImportField.LNG: "longitude, bujur, long, lon, koordinat x",
    ImportField.DESCRIPTION: "deskripsi, lingkup pekerjaan",
}

ABBREVIATIONS = {
    "tgl": "tanggal",
    "no": "nomor",
    "nomer": "nomor",
    "kel": "kelurahan",
    "keu": "keuangan",
    "real": "realisasi",
    "thn": "tahun",
    "phisik": "fisik",
    "progress": "progres",
}

# A header with one of these words holds an estimate, a plan, an earlier period or another
# party, however much the rest of it resembles a field.
EXCLUDED_WORDS = frozenset(
    {
        *("hps", "rencana", "target", "deviasi", "sisa", "lalu", "sebelumnya"),
        *("planned", "plan", "estimate", "deviation", "remaining", "previous"),
        *("konsultan", "pengawas", "ppk", "pptk", "pemeliharaan", "fho"),
    }
)
