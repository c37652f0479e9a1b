ALTER TABLE "rides" RENAME COLUMN "lines" TO "fare";--> statement-breakpoint
UPDATE "rides" SET "fare" = jsonb_build_object(
  'fareMinor', fare->'fareMinor',
  'lines', (
    SELECT jsonb_agg(jsonb_build_object('kind', kind, 'amountMinor', sign * (fare->>field)::bigint) ORDER BY place)
    FROM (VALUES
      (1, 'BASE', 'baseMinor', 1),
      (2, 'DISTANCE', 'distanceMinor', 1),
      (3, 'TIME', 'timeMinor', 1),
      (4, 'MINIMUM_TOP_UP', 'minimumTopUpMinor', 1),
      (5, 'CAP_SAVING', 'capSavingMinor', -1)
    ) AS line(place, kind, field, sign)
    WHERE place <= 3 OR (fare->>field)::bigint <> 0
  )
) WHERE "fare" IS NOT NULL;
