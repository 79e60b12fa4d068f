-- Up Migration

-- Most notifications now set the column. The foreign key would lock the organisation after the record,
-- against the lock order, and the row of an organisation is never deleted.
ALTER TABLE notifications DROP CONSTRAINT notifications_named_organisation_id_fkey;

-- The record of these notifications is deleted or belongs to another organisation, so only the name identifies theirs.
WITH unique_names AS (
  SELECT name, (array_agg(id))[1] AS id FROM organisations GROUP BY name HAVING count(*) = 1
)
UPDATE notifications SET named_organisation_id = unique_names.id
FROM unique_names
WHERE named_organisation_id IS NULL
  AND code IN ('case_withdrawn', 'course_deleted', 'group_buy_joined', 'price_request_withdrawn')
  AND unique_names.name = coalesce(params ->> 'partnerName', params ->> 'academyName', params ->> 'clinicName');

-- The others name an organisation that was renamed or erased, or that shares its name. No erasure could find them.
DELETE FROM notifications
WHERE named_organisation_id IS NULL
  AND code IN ('case_withdrawn', 'course_deleted', 'group_buy_joined', 'price_request_withdrawn');
