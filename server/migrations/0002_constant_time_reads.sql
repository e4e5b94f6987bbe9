-- `questions_search_index` stores the results, so a change to this function needs a REINDEX.
CREATE FUNCTION list_search_keys(content text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array(
	SELECT left(word, 3)
	FROM unnest(regexp_split_to_array(lower(content COLLATE "C"), '[^a-z0-9]+')) AS word
	WHERE length(word) >= 3
) || string_to_array(lower(regexp_replace(content, '[\x01-\x7f]+', '', 'g')), NULL) COLLATE "C";--> statement-breakpoint
CREATE TABLE "funnel_counts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "funnel_counts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"opening_id" uuid NOT NULL,
	"invited" integer NOT NULL,
	"started" integer NOT NULL,
	"completed" integer NOT NULL,
	"shortlisted" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_counts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "course_counts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"category" text NOT NULL,
	"course_count" integer NOT NULL,
	"lesson_count" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "applications_funnel_index";--> statement-breakpoint
ALTER TABLE "downloads" ADD COLUMN "consent_id" uuid;--> statement-breakpoint
CREATE INDEX "funnel_counts_opening_id_index" ON "funnel_counts" USING btree ("opening_id");--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_consent_id_pool_consents_id_fk" FOREIGN KEY ("consent_id") REFERENCES "public"."pool_consents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_candidate_id_company_id_index" ON "applications" USING btree ("candidate_id","company_id");--> statement-breakpoint
UPDATE downloads SET consent_id = pool_consents.id
FROM pool_consents
WHERE pool_consents.candidate_id = downloads.candidate_id
	AND pool_consents.revoked_at IS NULL AND downloads.report_id IS NOT NULL;--> statement-breakpoint

-- Adds `changed_rows` to the counts if the argument is 1, and subtracts them if it is -1.
CREATE FUNCTION update_funnel_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	sign integer := TG_ARGV[0];
BEGIN
	IF NOT EXISTS (SELECT FROM changed_rows) THEN RETURN NULL; END IF;
	WITH previous AS (
		DELETE FROM funnel_counts WHERE id = ANY (array(
			SELECT id FROM funnel_counts
			WHERE opening_id = ANY (array(SELECT DISTINCT opening_id FROM changed_rows))
			FOR UPDATE SKIP LOCKED
		))
		RETURNING opening_id, invited, started, completed, shortlisted
	)
	INSERT INTO funnel_counts (opening_id, invited, started, completed, shortlisted)
	SELECT opening_id, sum(invited), sum(started), sum(completed), sum(shortlisted)
	FROM (
		SELECT * FROM previous
		UNION ALL
		SELECT opening_id, sign * count(*), sign * count(started_at), sign * count(completed_at),
			sign * count(*) FILTER (WHERE decision = 'shortlisted')
		FROM changed_rows GROUP BY opening_id
	) AS counts
	GROUP BY opening_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER funnel_counts_insert AFTER INSERT ON applications REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_funnel_counts('1');--> statement-breakpoint
CREATE TRIGGER funnel_counts_update_old AFTER UPDATE ON applications REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_funnel_counts('-1');--> statement-breakpoint
CREATE TRIGGER funnel_counts_update_new AFTER UPDATE ON applications REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_funnel_counts('1');--> statement-breakpoint
CREATE TRIGGER funnel_counts_delete AFTER DELETE ON applications REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_funnel_counts('-1');--> statement-breakpoint
INSERT INTO funnel_counts (opening_id, invited, started, completed, shortlisted)
SELECT opening_id, count(*), count(started_at), count(completed_at),
	count(*) FILTER (WHERE decision = 'shortlisted')
FROM applications GROUP BY opening_id;--> statement-breakpoint

-- Adds `changed_rows` to the counts if the argument is 1, and subtracts them if it is -1.
CREATE FUNCTION update_course_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	sign integer := TG_ARGV[0];
BEGIN
	IF NOT EXISTS (SELECT FROM changed_rows WHERE is_published) THEN RETURN NULL; END IF;
	WITH previous AS (
		DELETE FROM course_counts WHERE id = ANY (array(
			SELECT id FROM course_counts
			WHERE category IN (SELECT category FROM changed_rows)
			FOR UPDATE SKIP LOCKED
		))
		RETURNING category, course_count, lesson_count
	)
	INSERT INTO course_counts (category, course_count, lesson_count)
	SELECT category, sum(course_count), sum(lesson_count)
	FROM (
		SELECT * FROM previous
		UNION ALL
		SELECT category, sign, sign * lesson_count FROM changed_rows WHERE is_published
	) AS counts
	GROUP BY category;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER course_counts_insert AFTER INSERT ON courses REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_course_counts('1');--> statement-breakpoint
CREATE TRIGGER course_counts_update_old AFTER UPDATE ON courses REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_course_counts('-1');--> statement-breakpoint
CREATE TRIGGER course_counts_update_new AFTER UPDATE ON courses REFERENCING NEW TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_course_counts('1');--> statement-breakpoint
CREATE TRIGGER course_counts_delete AFTER DELETE ON courses REFERENCING OLD TABLE AS changed_rows
	FOR EACH STATEMENT EXECUTE FUNCTION update_course_counts('-1');--> statement-breakpoint
INSERT INTO course_counts (category, course_count, lesson_count)
SELECT category, count(*), sum(lesson_count) FROM courses WHERE is_published GROUP BY category;
