"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "feed_state",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_feed_state_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_state")),
    )
    op.create_table(
        "history_results",
        sa.Column("season_start_year", sa.Integer(), nullable=False),
        sa.Column("home_team_id", sa.Integer(), nullable=False),
        sa.Column("away_team_id", sa.Integer(), nullable=False),
        sa.Column("played_on", sa.Date(), nullable=False),
        sa.Column("home_goals", sa.Integer(), nullable=False),
        sa.Column("away_goals", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "season_start_year", "home_team_id", "away_team_id", name=op.f("pk_history_results")
        ),
    )
    op.create_table(
        "job_heartbeats",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_heartbeats")),
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("counter_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(
        op.f("ix_rate_limit_hits_counter_digest_expires_at"),
        "rate_limit_hits",
        ["counter_digest", "expires_at"],
        unique=False,
    )
    op.create_table(
        "seasons",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("start_year", sa.Integer(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seasons")),
        sa.UniqueConstraint(
            "start_year", "is_sample", name=op.f("uq_seasons_start_year_is_sample")
        ),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email_digest", sa.LargeBinary(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_digest"), "sign_in_codes", ["email_digest"], unique=False
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("shirt", postgresql.JSONB(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("share_usage", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("notify_lock_reminder", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("notify_results", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("notify_game_start", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("notify_by_email", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("time_zone", sa.Text(), server_default="Europe/London", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "fixtures",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("feed_id", sa.Integer(), nullable=False),
        sa.Column("home_team_id", sa.Integer(), nullable=False),
        sa.Column("away_team_id", sa.Integer(), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=True),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "finished",
                "postponed",
                name="fixturestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("home_goals", sa.Integer(), nullable=True),
        sa.Column("away_goals", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "status <> 'finished' OR (home_goals IS NOT NULL AND away_goals IS NOT NULL)",
            name=op.f("ck_fixtures_finished_has_score"),
        ),
        sa.ForeignKeyConstraint(
            ["away_team_id"], ["teams.id"], name=op.f("fk_fixtures_away_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_team_id"], ["teams.id"], name=op.f("fk_fixtures_home_team_id")
        ),
        sa.ForeignKeyConstraint(["season_id"], ["seasons.id"], name=op.f("fk_fixtures_season_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixtures")),
        sa.UniqueConstraint("season_id", "feed_id", name=op.f("uq_fixtures_season_id_feed_id")),
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(collation="C"), nullable=False),
        sa.Column("join_deadline", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "draw_rule",
            sa.Enum("eliminate", "survive", name="drawrule", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "no_pick_rule",
            sa.Enum(
                "eliminate",
                "autoAssignFirstAvailable",
                name="nopickrule",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "postpone_rule",
            sa.Enum(
                "survive", "eliminate", "repick", name="postponerule", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "all_out_rule",
            sa.Enum("sharedWin", "reinstateAll", name="alloutrule", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("extra_lives", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "active",
                "finished",
                "cancelled",
                name="gamestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "lastStanding",
                "allOut",
                "seasonEnd",
                "tooFewPlayers",
                "organiser",
                "noOrganiser",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("earliest_gameweek", sa.Integer(), nullable=False),
        sa.Column("start_gameweek", sa.Integer(), nullable=False),
        sa.Column("next_gameweek", sa.Integer(), nullable=False),
        sa.Column("pick_gameweek", sa.Integer(), nullable=True),
        sa.Column("calendar_revision", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_note", sa.Text(), nullable=True),
        sa.Column("announcement", sa.Text(), nullable=True),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rematch_game_id", sa.Text(collation="C"), nullable=True),
        sa.CheckConstraint(
            "(state IN ('open', 'active')) = (end_reason IS NULL)", name=op.f("ck_games_end_reason")
        ),
        sa.CheckConstraint("extra_lives BETWEEN 0 AND 2", name=op.f("ck_games_extra_lives_range")),
        sa.ForeignKeyConstraint(
            ["rematch_game_id"],
            ["games.id"],
            name=op.f("fk_games_rematch_game_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["season_id"], ["seasons.id"], name=op.f("fk_games_season_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_games")),
        sa.UniqueConstraint("join_code", name=op.f("uq_games_join_code")),
    )
    op.create_index(op.f("ix_games_due_at"), "games", ["due_at"], unique=False)
    op.create_index(op.f("ix_games_season_id"), "games", ["season_id"], unique=False)
    op.create_table(
        "gameweeks",
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("lock_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_lock_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lock_revision", sa.Integer(), nullable=False),
        sa.Column("corrected_revision", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["season_id"], ["seasons.id"], name=op.f("fk_gameweeks_season_id")),
        sa.PrimaryKeyConstraint("season_id", "number", name=op.f("pk_gameweeks")),
    )
    op.create_table(
        "insights",
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("season_revision", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("result_count", sa.Integer(), nullable=False),
        sa.Column("team_stats", postgresql.JSONB(), nullable=False),
        sa.Column("forecasts", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["season_id"], ["seasons.id"], name=op.f("fk_insights_season_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("season_id", name=op.f("pk_insights")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "usage_events",
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("screen", "action", name="usagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_usage_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "occurred_at", "kind", "name", name=op.f("pk_usage_events")
        ),
    )
    op.create_index(
        op.f("ix_usage_events_received_at"), "usage_events", ["received_at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("game_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "statusChanged",
                "outcomeOverridden",
                "resultCorrected",
                "roundVoided",
                "winShared",
                "gameCancelled",
                "gameEdited",
                "joinCodeReset",
                "organiserChanged",
                "noteEdited",
                "guestAdded",
                "guestInvited",
                "guestInviteRevoked",
                "guestClaimed",
                "pickEntered",
                "reminderSent",
                "announcementChanged",
                "rematchCreated",
                "accountDeleted",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("actor_member_id", sa.Text(collation="C"), nullable=True),
        sa.Column("target_member_id", sa.Text(collation="C"), nullable=True),
        sa.Column("affects_actor", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_audit_entries_game_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_game_id_id"), "audit_entries", ["game_id", "id"], unique=False
    )
    op.create_table(
        "fixture_corrections",
        sa.Column("fixture_id", sa.Integer(), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("corrected_match", postgresql.JSONB(), nullable=False),
        sa.Column("feed_match", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_fixture_corrections_fixture_id")
        ),
        sa.PrimaryKeyConstraint("fixture_id", name=op.f("pk_fixture_corrections")),
    )
    op.create_table(
        "listings",
        sa.Column("season_id", sa.Integer(), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("fixture_id", sa.Integer(), nullable=False),
        sa.Column("kickoff", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "finished",
                "postponed",
                name="fixturestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_goals", sa.Integer(), nullable=True),
        sa.Column("away_goals", sa.Integer(), nullable=True),
        sa.Column("previous_kickoff", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rescheduled_revision", sa.Integer(), nullable=False),
        sa.Column("is_late_return", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "status <> 'finished' OR (home_goals IS NOT NULL AND away_goals IS NOT NULL)",
            name=op.f("ck_listings_finished_has_score"),
        ),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_listings_fixture_id")
        ),
        sa.ForeignKeyConstraint(
            ["season_id", "gameweek"],
            ["gameweeks.season_id", "gameweeks.number"],
            name=op.f("fk_listings_season_id_gameweek"),
        ),
        sa.PrimaryKeyConstraint("season_id", "gameweek", "fixture_id", name=op.f("pk_listings")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("game_id", sa.Text(collation="C"), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("organiser", "player", name="role", native_enum=False, length=32),
            server_default="player",
            nullable=False,
        ),
        sa.Column("is_playing", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("join_sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "alive",
                "eliminated",
                "removed",
                "winner",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            server_default="alive",
            nullable=False,
        ),
        sa.Column("lives_lost", sa.Integer(), server_default="0", nullable=False),
        sa.Column("eliminated_gameweek", sa.Integer(), nullable=True),
        sa.Column("is_out_by_organiser", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("organiser_note", sa.Text(), nullable=True),
        sa.Column("uses_plan_fallback", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("allows_organiser_picks", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "user_id IS NULL OR guest_name IS NULL", name=op.f("ck_members_guest_has_no_user")
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_members_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("game_id", "user_id", name=op.f("uq_members_game_id_user_id")),
    )
    op.create_index(
        op.f("ix_members_game_id_status"),
        "members",
        ["game_id", "status"],
        unique=False,
        postgresql_where=sa.text("is_playing"),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_organiser",
        "members",
        ["game_id"],
        unique=True,
        postgresql_where=sa.text("role = 'organiser'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Text(collation="C"), nullable=False),
        sa.Column("game_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "gameStarted",
                "gameCancelled",
                "gameFinished",
                "gameReopened",
                "startMoved",
                "lockReminder",
                "scheduleChanged",
                "pickPostponed",
                "pickAssigned",
                "pickCleared",
                "repickNeeded",
                "roundResult",
                "roundVoid",
                "resultCorrected",
                "correctionPending",
                "statusChanged",
                "outcomeOverridden",
                "pickEntered",
                "gameEdited",
                "organiserChanged",
                "organiserReminder",
                "announcement",
                "rematchInvite",
                name="noticetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_notifications_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_free_text",
        "notifications",
        ["game_id"],
        unique=False,
        postgresql_where=sa.text("details ? 'text'"),
    )
    op.create_index(
        op.f("ix_notifications_mail_due_at"),
        "notifications",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "rounds",
        sa.Column("game_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("is_all_out", sa.Boolean(), nullable=False),
        sa.Column("has_pending_correction", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_rounds_game_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("game_id", "gameweek", name=op.f("pk_rounds")),
    )
    op.create_table(
        "guest_claims",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_guest_claims_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_guest_claims")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_guest_claims_token_digest")),
    )
    op.create_table(
        "latest_reminders",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("lead_hours", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_latest_reminders_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_latest_reminders")),
    )
    op.create_table(
        "organiser_reminders",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_organiser_reminders_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "gameweek", name=op.f("pk_organiser_reminders")),
    )
    op.create_table(
        "picks",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("game_id", sa.Text(collation="C"), nullable=False),
        sa.Column("team_id", sa.Integer(), nullable=True),
        sa.Column("fixture_id", sa.Integer(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "user", "auto", "repick", "plan", name="picksource", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "absence",
            sa.Enum("bye", "missed", name="absence", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "pending",
                "win",
                "draw",
                "loss",
                "postponed",
                "void",
                name="outcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "verdict",
            sa.Enum(
                "through", "lifeLost", "out", "allOut", name="verdict", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("locked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_postponed", sa.Boolean(), nullable=False),
        sa.Column("repick_closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("replaced_picks", postgresql.JSONB(), nullable=True),
        sa.Column("is_entered_by_organiser", sa.Boolean(), nullable=False),
        sa.Column("is_overridden", sa.Boolean(), nullable=False),
        sa.Column("is_reinstated", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(team_id IS NULL) <> (absence IS NULL)", name=op.f("ck_picks_team_or_absence")
        ),
        sa.ForeignKeyConstraint(["fixture_id"], ["fixtures.id"], name=op.f("fk_picks_fixture_id")),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("fk_picks_game_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_picks_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_picks_team_id")),
        sa.PrimaryKeyConstraint("member_id", "gameweek", name=op.f("pk_picks")),
    )
    op.create_index(
        op.f("ix_picks_game_id_gameweek"), "picks", ["game_id", "gameweek"], unique=False
    )
    op.create_table(
        "plans",
        sa.Column("member_id", sa.Text(collation="C"), nullable=False),
        sa.Column("gameweek", sa.Integer(), nullable=False),
        sa.Column("team_id", sa.Integer(), nullable=False),
        sa.Column("fixture_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["fixture_id"], ["fixtures.id"], name=op.f("fk_plans_fixture_id")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_plans_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_plans_team_id")),
        sa.PrimaryKeyConstraint("member_id", "gameweek", name=op.f("pk_plans")),
    )


def downgrade() -> None:
    op.drop_table("plans")
    op.drop_index(op.f("ix_picks_game_id_gameweek"), table_name="picks")
    op.drop_table("picks")
    op.drop_table("organiser_reminders")
    op.drop_table("latest_reminders")
    op.drop_table("guest_claims")
    op.drop_table("rounds")
    op.drop_index(op.f("ix_notifications_user_id_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_mail_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_notifications_free_text",
        table_name="notifications",
        postgresql_where=sa.text("details ? 'text'"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "uq_members_organiser", table_name="members", postgresql_where=sa.text("role = 'organiser'")
    )
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_index(
        op.f("ix_members_game_id_status"),
        table_name="members",
        postgresql_where=sa.text("is_playing"),
    )
    op.drop_table("members")
    op.drop_table("listings")
    op.drop_table("fixture_corrections")
    op.drop_index(op.f("ix_audit_entries_game_id_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_usage_events_received_at"), table_name="usage_events")
    op.drop_table("usage_events")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("insights")
    op.drop_table("gameweeks")
    op.drop_index(op.f("ix_games_season_id"), table_name="games")
    op.drop_index(op.f("ix_games_due_at"), table_name="games")
    op.drop_table("games")
    op.drop_table("fixtures")
    op.drop_table("users")
    op.drop_table("teams")
    op.drop_index(op.f("ix_sign_in_codes_email_digest"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("seasons")
    op.drop_index(
        op.f("ix_rate_limit_hits_counter_digest_expires_at"), table_name="rate_limit_hits"
    )
    op.drop_table("rate_limit_hits")
    op.drop_table("job_heartbeats")
    op.drop_table("history_results")
    op.drop_table("feed_state")
