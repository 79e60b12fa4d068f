-- Up Migration

CREATE EXTENSION IF NOT EXISTS cube;

-- A position on the unit sphere. The chord between two positions grows with their
-- distance over the ground, so a nearest-neighbour index scan sorts by that distance.
-- Adding a full turn rounds off a lng such as 1e-320, whose product would raise an underflow error.
CREATE FUNCTION get_sphere_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng + 360), sind(lat)]);

-- Converts a chord of the unit sphere to kilometres on a globe 12,742 km in diameter.
CREATE FUNCTION convert_chord_to_km(chord double precision) RETURNS double precision
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN 12742 * asin(least(chord / 2, 1));

ALTER TABLE organisations
  -- Starts with the name, so that it also gives lists their order.
  ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(name || ' ' || city)) STORED,
  ADD COLUMN sphere_point cube GENERATED ALWAYS AS (get_sphere_point(lat, lng)) STORED;

CREATE INDEX organisations_search_index ON organisations (country, search_text, id)
  INCLUDE (type) WHERE published;
CREATE INDEX organisations_distance_index ON organisations USING gist (country, sphere_point) WHERE published;
CREATE INDEX organisations_map_index ON organisations (country, lat, lng) WHERE published;
