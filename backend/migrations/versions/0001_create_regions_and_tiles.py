"""Create regions and tiles"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "region",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("edge_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_region")),
        sa.UniqueConstraint("name", name=op.f("uq_region_name")),
    )
    op.create_table(
        "tile",
        sa.Column("region_id", sa.Integer(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("names", sa.JSON(), nullable=False),
        sa.Column("edges", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["region.id"], name=op.f("fk_tile_region_id")),
        sa.PrimaryKeyConstraint("region_id", "x", "y", name=op.f("pk_tile")),
    )
    with op.batch_alter_table("tile", schema=None) as batch_op:
        batch_op.create_index("ix_tile_x_y", ["x", "y"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("tile", schema=None) as batch_op:
        batch_op.drop_index("ix_tile_x_y")

    op.drop_table("tile")
    op.drop_table("region")
