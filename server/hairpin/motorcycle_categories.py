from enum import StrEnum


class MotorcycleCategory(StrEnum):
    """Shared by garage vehicles and catalogue models. The app translates these codes."""

    NAKED = "naked"
    SPORT = "sport"
    TOURING = "touring"
    ADVENTURE = "adventure"
    CRUISER = "cruiser"
    SCOOTER = "scooter"
    OFFROAD = "offroad"
    CLASSIC = "classic"
