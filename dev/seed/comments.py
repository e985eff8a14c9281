"""Citizens' comments and follows, with a few comments for the admins to review."""

from datetime import timedelta

from dev.seed.context import SeedContext
from tilik.comments.models import Comment
from tilik.follows.models import Follow
from tilik.projects.models import Project
from tilik.projects.rules import ProjectStatus

ONGOING_BODIES = (
    "Mohon rambu pengalihan arus dipasang lebih jauh dari lokasi. Banyak pengendara terpaksa "
    "putar balik.",
    "Kalau siang debunya cukup tebal. Apakah bisa disiram dua kali sehari?",
    "Tolong akses pejalan kaki tetap dibuka, anak-anak lewat sini untuk ke sekolah.",
    "Terima kasih fotonya rutin diperbarui, warga jadi bisa ikut memantau.",
    "Penerangan di sekitar galian kurang pada malam hari. Mohon ditambah lampu.",
)
BODIES_BY_STATUS = {
    ProjectStatus.ON_TRACK: (
        "Pekerjanya rapi, sisa material selalu dibersihkan tiap sore.",
        "Kemajuannya terlihat tiap minggu. Semoga lancar sampai selesai.",
        *ONGOING_BODIES,
    ),
    ProjectStatus.NEAR_DEADLINE: ("Tinggal sedikit lagi. Kapan bisa dipakai?", *ONGOING_BODIES),
    ProjectStatus.LATE: (
        "Sudah dua minggu tidak terlihat pekerja di lokasi. Ada kendala apa?",
        "Mohon dipercepat, warung di sekitar proyek jadi sepi pembeli.",
        *ONGOING_BODIES,
    ),
    ProjectStatus.PROBLEMATIC: ("Mohon warga diberi penjelasan soal kendalanya.", *ONGOING_BODIES),
    ProjectStatus.COMPLETED: (
        "Hasilnya bagus. Terima kasih, semoga dirawat dengan baik.",
        "Sudah terasa manfaatnya untuk warga sekitar.",
        "Masih ada sisa material di tepi jalan, mohon diangkut.",
        "Akhirnya selesai juga. Matur nuwun!",
    ),
}
# The body, the flag count, and whether an admin has hidden it.
MODERATED_COMMENTS = (
    ("Jual pasir dan batu split murah, antar gratis. Cek profil saya!", 3, False),
    ("Pengawasnya pasti cuma tidur, dasar tidak becus.", 1, False),
    ("Pinjaman cepat cair tanpa jaminan, hubungi kami sekarang.", 0, True),
)


def seed_comments(context: SeedContext) -> None:
    random = context.random
    projects = [
        project
        for project in context.projects
        if project.published and project.start_date < context.today
    ]
    for project in projects:
        for body in random.sample(BODIES_BY_STATUS[project.status], random.randint(1, 4)):
            _add_comment(context, project, body)
    for project, (body, flag_count, hidden) in zip(projects, MODERATED_COMMENTS, strict=False):
        comment = _add_comment(context, project, body)
        comment.flag_count, comment.hidden = flag_count, hidden
    context.session.add_all(
        Follow(profile_id=citizen.id, project_id=project.id)
        for citizen in context.citizens
        for project in random.sample(projects, 3)
    )


def _add_comment(context: SeedContext, project: Project, body: str) -> Comment:
    comment = Comment(
        project_id=project.id,
        author_id=context.random.choice(context.citizens).id,
        body=body,
        created_at=context.now - timedelta(minutes=context.random.randint(20, 10 * 24 * 60)),
    )
    context.session.add(comment)
    return comment
