"""GPX 1.1, written by gpxpy one batch of points at a time."""

import math
import re
from collections.abc import Iterable, Iterator

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint
from gpxpy.gpxfield import gpx_fields_to_xml

from hairpin.rides.models import Ride
from hairpin.rides.points import convert_to_datetime
from hairpin.rides.track import Track

GPX_VERSION = "1.1"
# XML 1.0 cannot represent these, not even as character references.
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def generate_gpx(ride: Ride, batches: Iterable[Track]) -> Iterator[bytes]:
    """Yield one track with a `trkseg` per segment. `ride.story` must be loaded."""
    head, track_end, tail = _build_empty_document(ride).rpartition("</trk>")
    yield head.encode()
    open_segment = None
    for batch in batches:
        parts = []
        columns = batch[["segment", "time_ms", "lat", "lng", "altitude_m"]]
        for segment, time_ms, lat, lng, altitude_m in columns.tolist():
            if segment != open_segment:
                parts.append("<trkseg>" if open_segment is None else "\n</trkseg>\n<trkseg>")
                open_segment = segment
            elevation = None if math.isnan(altitude_m) else altitude_m
            point = GPXTrackPoint(lat, lng, elevation, convert_to_datetime(time_ms))
            parts.append(gpx_fields_to_xml(point, "trkpt", GPX_VERSION, prettyprint=False))
        yield "".join(parts).encode()
    segment_end = "" if open_segment is None else "\n</trkseg>\n"
    yield f"{segment_end}{track_end}{tail}\n".encode()


def _build_empty_document(ride: Ride) -> str:
    name = _remove_non_xml_characters(ride.title or ride.vehicle_name)
    track = GPXTrack(name, _remove_non_xml_characters(ride.story) if ride.story else None)
    document = GPX()
    document.creator = "Hairpin"
    document.name = name
    document.time = ride.started_at
    document.tracks.append(track)
    return document.to_xml(GPX_VERSION, prettyprint=False)


def _remove_non_xml_characters(text: str) -> str:
    return NON_XML_CHARACTERS.sub("", text)
