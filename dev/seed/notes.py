"""Indonesian progress notes for seeded projects, in the order in which the work is done."""

PROGRESS_NOTES_BY_CATEGORY: dict[str, tuple[str, ...]] = {
    "road": (
        "Mobilisasi alat berat, pengukuran ulang, dan pemasangan rambu kerja.",
        "Galian badan jalan dan pembongkaran perkerasan lama.",
        "Penghamparan dan pemadatan lapis fondasi agregat.",
        "Perkerasan lajur pertama dikerjakan; lalu lintas dibuka bergantian.",
        "Perkerasan lajur kedua dan pemasangan kerb.",
        "Perapian bahu jalan, pengecatan marka, dan pemasangan rambu.",
    ),
    "bridge": (
        "Pembersihan lokasi dan pembuatan jalan sementara.",
        "Pengeboran dan pengecoran fondasi tiang.",
        "Pembesian dan pengecoran abutmen di kedua sisi.",
        "Pemasangan gelagar dan diafragma.",
        "Pengecoran pelat lantai dan timbunan oprit.",
        "Pemasangan sandaran, pengaspalan, dan uji beban.",
    ),
    "building": (
        "Pembersihan lahan dan pemasangan pagar proyek.",
        "Galian dan pengecoran fondasi serta sloof.",
        "Pengecoran kolom, balok, dan pelat lantai.",
        "Pasangan dinding dan pemasangan rangka atap.",
        "Instalasi listrik, air bersih, dan pemasangan plafon.",
        "Pemasangan keramik, pengecatan, dan penataan halaman.",
    ),
    "drainage": (
        "Pengukuran elevasi dan sosialisasi kepada warga sekitar.",
        "Pengerukan sedimen dan pembongkaran saluran lama.",
        "Pengecoran lantai kerja dan pemasangan beton pracetak sisi hilir.",
        "Pemasangan beton pracetak berlanjut ke sisi hulu.",
        "Pembuatan bak kontrol dan penyambungan saluran warga.",
        "Pemasangan tutup saluran, perapian, dan uji aliran.",
    ),
    "irrigation": (
        "Pengukuran dan kesepakatan jadwal pengeringan dengan petani.",
        "Pembuatan saluran pengelak dan galian tanah.",
        "Pasangan batu kali pada fondasi dan dinding.",
        "Plesteran dinding dan pengecoran lantai.",
        "Pemasangan pintu air dan bangunan bagi.",
        "Timbunan tanggul, perapian, dan uji pengaliran.",
    ),
    "other": (
        "Pengukuran dan pengamanan area kerja.",
        "Pembongkaran konstruksi lama dan galian.",
        "Pekerjaan fondasi dan pendatangan material utama.",
        "Pemasangan konstruksi utama pada segmen pertama.",
        "Pemasangan konstruksi utama pada segmen terakhir.",
        "Pekerjaan akhir dan pembersihan lokasi.",
    ),
}
COMPLETION_NOTE = "Seluruh pekerjaan selesai dan telah dilakukan serah terima pertama."


def get_progress_note(category: str, actual_pct: float) -> str:
    if actual_pct == 100:
        return COMPLETION_NOTE
    notes = PROGRESS_NOTES_BY_CATEGORY[category]
    return notes[int(actual_pct / 100 * len(notes))]
