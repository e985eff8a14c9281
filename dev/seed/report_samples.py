"""Fictional citizen reports and the department's answers."""

from dataclasses import dataclass

from tilik.reports.models import ReportCategory, ReportStatus

DESCRIPTIONS = {
    ReportCategory.ROAD: (
        "Lubang dalam di depan pasar, sudah dua motor jatuh",
        "Aspal mengelupas dan bergelombang di tanjakan",
        "Bahu jalan ambles setelah hujan deras",
        "Paving lepas di depan sekolah, anak-anak sering tersandung",
        "Bekas galian pipa belum diaspal kembali",
    ),
    ReportCategory.BRIDGE: (
        "Pagar jembatan patah, berbahaya bagi pejalan kaki",
        "Fondasi jembatan tergerus arus sungai",
        "Sambungan lantai jembatan retak dan makin lebar",
    ),
    ReportCategory.FLOOD: (
        "Banjir setinggi lutut menutup jalan masuk kampung",
        "Air rob belum surut sejak kemarin sore",
        "Tanggul sungai merembes ke permukiman",
    ),
    ReportCategory.DRAINAGE: (
        "Saluran tersumbat, air meluap ke jalan",
        "Tutup selokan hilang di trotoar dekat halte",
        "Gorong-gorong pecah dan berbau menyengat",
    ),
    ReportCategory.STREETLIGHT: (
        "Tiga lampu mati di tikungan",
        "Tiang lampu miring hampir mengenai kabel",
        "Lampu jalan berkedip sepanjang malam",
    ),
    ReportCategory.OTHER: (
        "Pohon tumbang menutup separuh jalan",
        "Dahan lapuk menggantung di atas trotoar",
    ),
}
STREET_NAMES = ("Melati", "Merdeka", "Kenanga", "Cendana", "Pahlawan", "Mawar", "Rajawali", "Jati")
STAFF_NOTES = {
    ReportStatus.IN_REVIEW: "Tim survei akan memeriksa lokasi besok pagi.",
    ReportStatus.IN_PROGRESS: None,
    ReportStatus.RESOLVED: "Perbaikan sudah selesai. Terima kasih atas aduannya.",
    ReportStatus.REJECTED: "Lokasi ini kewenangan provinsi. Aduan sudah kami teruskan.",
}


@dataclass(frozen=True)
class StatusPath:
    """The statuses that follow `submitted`, for a report of at least `min_age_days`."""

    min_age_days: int
    statuses: tuple[ReportStatus, ...]


STATUS_PATHS = (
    StatusPath(24, (ReportStatus.IN_REVIEW, ReportStatus.IN_PROGRESS, ReportStatus.RESOLVED)),
    StatusPath(21, (ReportStatus.IN_REVIEW, ReportStatus.REJECTED)),
    StatusPath(11, (ReportStatus.IN_REVIEW, ReportStatus.IN_PROGRESS)),
    StatusPath(5, (ReportStatus.IN_REVIEW,)),
    StatusPath(0, ()),
)
