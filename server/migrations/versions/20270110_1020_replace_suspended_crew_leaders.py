"""Pass each suspended leader's crew to its longest-standing active member"""

from alembic import op

revision = "active_crew_leaders"
down_revision = "crew_removal_order"


def upgrade() -> None:
    op.execute(
        """
        UPDATE crews
        SET leader_id = COALESCE(
            (
                SELECT crew_members.user_id
                FROM crew_members JOIN users ON users.id = crew_members.user_id
                WHERE crew_members.crew_id = crews.id AND users.suspended_at IS NULL
                ORDER BY crew_members.joined_at
                LIMIT 1
            ),
            leader_id
        )
        WHERE leader_id IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)
        """
    )
