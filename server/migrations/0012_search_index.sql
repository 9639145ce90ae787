-- Returns lowercase words without accents, apostrophes or punctuation. "and" is dropped so that it
-- equals "&".
CREATE FUNCTION split_search_words(value text) RETURNS text[] LANGUAGE sql STABLE
RETURN array_remove(regexp_split_to_array(
  replace(translate(lower(unaccent(value)), '''ʻ`´', ''), ' and ', ' '), '[^[:alnum:]]+'
), '');

-- Gives a singular and its plural the same result: "berry" and "berries" become "berri". The
-- Snowball stemmer removes too much for names and prefixes: "organic" becomes "organ".
CREATE FUNCTION stem_word(word text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN word IN ('halves', 'leaves', 'loaves') THEN left(word, -3) || 'f'
  WHEN word ~ '.([iosx]|ch|sh)es$' THEN left(word, -2)
  WHEN word ~ '(.([iosx]|ch|sh)e|..[^s]s)$' THEN left(word, -1)
  WHEN word ~ '.[^aeiou]y$' THEN left(word, -1) || 'i'
  ELSE word
END;

-- A lexeme is a field and a stem, such as 'name:miller' or 'goods:tomato'.
CREATE FUNCTION build_search_vector(field text, value text) RETURNS tsvector
LANGUAGE plpgsql STABLE AS $$
DECLARE
  word text;
  lexemes text[] = '{}';
BEGIN
  FOREACH word IN ARRAY split_search_words(value) LOOP
    lexemes = lexemes || (field || ':' || stem_word(word));
  END LOOP;
  RETURN array_to_tsvector(lexemes);
END $$;

ALTER TABLE goods_items ADD name_vector tsvector NOT NULL;

CREATE FUNCTION set_goods_item_vector() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.name_vector = build_search_vector('goods', NEW.name);
  RETURN NEW;
END $$;
CREATE TRIGGER set_goods_item_vector BEFORE INSERT OR UPDATE OF name ON goods_items
  FOR EACH ROW EXECUTE FUNCTION set_goods_item_vector();

ALTER TABLE stands
  ADD name_vector tsvector NOT NULL,
  -- One vector for each goods item, each category and each entry of other_goods.
  ADD goods_vectors tsvector[] NOT NULL,
  -- The union of those vectors, plus a lexeme such as 'category:eggs' for the category filter.
  ADD search_vector tsvector NOT NULL;

CREATE FUNCTION set_stand_vectors() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  other_goods text[] = string_to_array(replace(NEW.other_goods, ';', ','), ',');
  goods_name text;
  goods_vector tsvector;
  category text;
BEGIN
  NEW.name_vector = build_search_vector('name', NEW.name);
  NEW.goods_vectors = '{}';
  NEW.search_vector = NEW.name_vector;
  -- A category has the same words as its label: 'baked_goods' and "Baked goods".
  FOREACH goods_name IN ARRAY NEW.goods_names || NEW.categories || other_goods LOOP
    goods_vector = build_search_vector('goods', goods_name);
    NEW.goods_vectors = NEW.goods_vectors || goods_vector;
    NEW.search_vector = NEW.search_vector || goods_vector;
  END LOOP;
  FOREACH category IN ARRAY NEW.categories LOOP
    NEW.search_vector = NEW.search_vector || array_to_tsvector(ARRAY['category:' || category]);
  END LOOP;
  RETURN NEW;
END $$;
CREATE TRIGGER set_stand_vectors
  BEFORE INSERT OR UPDATE OF name, categories, other_goods, goods_names ON stands
  FOR EACH ROW EXECUTE FUNCTION set_stand_vectors();

-- The smallest range of minutes of the day that contains the stand's hours on every weekday.
-- Null only when the hours are unknown.
CREATE FUNCTION calculate_daily_open_span(open_minutes int4multirange) RETURNS int4range
LANGUAGE sql IMMUTABLE STRICT
RETURN (
  SELECT coalesce(range_merge(range_agg(CASE
    WHEN lower(minutes) / 1440 = (upper(minutes) - 1) / 1440
    THEN int4range(lower(minutes) % 1440, (upper(minutes) - 1) % 1440, '[]')
    ELSE int4range(0, 1440)
  END)), 'empty')
  FROM unnest(open_minutes) minutes
);

ALTER TABLE stands ADD daily_open_span int4range
  GENERATED ALWAYS AS (calculate_daily_open_span(open_minutes)) STORED;

-- The first two columns give the stands of an area, nearest first. The others apply the filters
-- without reading rows, and skip the subtrees that have no match.
CREATE INDEX stands_nearest_index ON stands USING gist (
  location, unit_vector, search_vector tsvector_ops (siglen = 256), daily_open_span, season_days
) WHERE status = 'approved';

-- Lets clusters filter every stand of an area without reading rows.
CREATE INDEX stands_cluster_index ON stands USING gist (location)
  INCLUDE (search_vector, open_minutes, daily_open_span, season_days) WHERE status = 'approved';

CREATE VIEW searchable_stands AS
  SELECT id, summary, location, unit_vector, open_minutes, daily_open_span, season_days,
    name_vector, goods_vectors, search_vector
  FROM stands WHERE status = 'approved';

-- Checks the stand once, where row-level security on goods_items checks it for each item.
CREATE VIEW searchable_goods_items AS
  SELECT item.* FROM goods_items item JOIN approved_stands stand ON stand.id = item.stand_id;

GRANT SELECT ON searchable_stands, searchable_goods_items TO wayside_app;
