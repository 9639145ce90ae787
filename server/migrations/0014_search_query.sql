CREATE FUNCTION find_lexemes_by_prefix(field text, prefix text) RETURNS SETOF lexeme_counts
LANGUAGE sql STABLE
BEGIN ATOMIC
  -- Unlike LIKE, a range uses the index when the prefix is a parameter.
  SELECT lexeme, stand_count FROM lexeme_counts
  WHERE lexeme BETWEEN field || ':' || prefix AND field || ':' || prefix || U&'\+10FFFF';
END;

-- A missing or extra letter costs 1, and a wrong letter or a transposition 2. A short word gets a
-- small budget, because its neighbors are other words: pear and pea, beet and beef, grape and grade.
CREATE FUNCTION is_typo(typed_stem text, stem text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN length(stem) NOT BETWEEN 5 AND 30 OR abs(length(stem) - length(typed_stem)) > 1 THEN false
  WHEN starts_with(stem, typed_stem) THEN false
  ELSE CASE levenshtein_less_equal(typed_stem, stem, 1, 1, 2, 3)
    WHEN 1 THEN true
    WHEN 2 THEN length(stem) >= 6 OR translate(stem, typed_stem, '') = ''
    WHEN 3 THEN length(stem) >= 9
    ELSE false
  END
END;

-- Returns the query for one word, or null when it matches nothing. The word matches:
--   1. its singular and plural;
--   2. the words that it begins, unless it already names goods ("corn" excludes "Corner Farm") and
--      is_autocomplete is false;
--   3. when those are rare, the much more common words that it misspells. One owner's "zuchini"
--      therefore does not hide everyone else's zucchini.
CREATE FUNCTION build_word_query(word text, fields text[], is_autocomplete boolean) RETURNS tsquery
LANGUAGE plpgsql STABLE AS $$
DECLARE
  max_lexeme_count CONSTANT integer = 16;
  rare_stand_count CONSTANT integer = 10;
  typo_frequency_ratio CONSTANT integer = 3;
  stem text = stem_word(word);
  is_prefix boolean =
    is_autocomplete OR NOT EXISTS (SELECT FROM lexeme_counts WHERE lexeme = 'goods:' || stem);
  lexemes text[];
  match_count integer;
BEGIN
  SELECT array_agg(lexeme), coalesce(sum(stand_count), 0) INTO lexemes, match_count
  FROM unnest(fields) field, LATERAL (
    SELECT * FROM lexeme_counts WHERE lexeme = field || ':' || stem
    UNION
    (SELECT * FROM find_lexemes_by_prefix(field, word) WHERE is_prefix LIMIT max_lexeme_count + 1)
  ) matches;

  -- The index cannot test a prefix, but so many stands match this one that few rows are read.
  IF cardinality(lexemes) > max_lexeme_count THEN
    RETURN string_agg(format('%L:* | %L', field || ':' || word, field || ':' || stem), ' | ')
      FROM unnest(fields) field;
  END IF;

  IF match_count < rare_stand_count THEN
    lexemes = lexemes || ARRAY(
      SELECT lexeme FROM unnest(fields) field, find_lexemes_by_prefix(field, left(stem, 1))
      WHERE stand_count > typo_frequency_ratio * match_count
        AND is_typo(stem, split_part(lexeme, ':', 2))
    );
  END IF;
  RETURN string_agg(quote_literal(lexeme), ' | ') FROM unnest(lexemes) lexeme;
END $$;

-- Returns a query that requires every word of search_text, or null when no stand can match.
CREATE FUNCTION build_search_query(search_text text, fields text[], is_autocomplete boolean)
RETURNS tsquery LANGUAGE plpgsql STABLE AS $$
DECLARE
  word text;
  word_query tsquery;
  search_query tsquery;
BEGIN
  FOREACH word IN ARRAY split_search_words(search_text) LOOP
    word_query = build_word_query(word, fields, is_autocomplete);
    IF word_query IS NULL THEN
      RETURN NULL;
    END IF;
    search_query = coalesce(search_query && word_query, word_query);
  END LOOP;
  RETURN search_query;
END $$;

-- Zero-based in a leap year, like parseDayOfYear in core.
CREATE FUNCTION get_day_of_year(value date) RETURNS integer LANGUAGE sql IMMUTABLE
RETURN make_date(2000, date_part('month', value)::integer, date_part('day', value)::integer)
  - date '2000-01-01';

-- Ranks the goods items that match a search. Counting from season_start handles a winter season.
CREATE FUNCTION is_in_season(season_start date, season_end date, day_of_year integer)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN season_start IS NULL
  OR (day_of_year - get_day_of_year(season_start) + 366) % 366
    <= (get_day_of_year(season_end) - get_day_of_year(season_start) + 366) % 366;
