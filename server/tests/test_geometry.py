import pytest
from hypothesis import given
from hypothesis import strategies as st

from koupe.geometry import Position, compute_distance_km, snap_to_grid

POSITIONS = st.builds(Position, st.floats(34.7, 53.7), st.floats(3, 30))


def test_athens_is_2164_km_from_amsterdam():
    assert compute_distance_km(37.9755, 23.7348, 52.3731, 4.8922) == pytest.approx(2164, abs=2)


@given(POSITIONS)
def test_snapping_moves_a_pin_at_most_half_a_cell_diagonal(position):
    assert compute_distance_km(*position, *snap_to_grid(position)) < 0.36


@given(POSITIONS)
def test_pin_and_its_cell_center_snap_to_one_position(position):
    center = snap_to_grid(position)

    assert snap_to_grid(center) == center
