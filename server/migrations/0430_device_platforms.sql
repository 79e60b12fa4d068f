-- Only the browser preview registered as 'web'. Its session stays valid, and registers again at its next launch.
DELETE FROM devices WHERE platform = 'web';

ALTER TABLE devices
  DROP CONSTRAINT devices_platform_check,
  ADD CONSTRAINT devices_platform_check CHECK (platform IN ('android', 'ios'));
